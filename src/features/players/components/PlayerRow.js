import { useNavigation } from '@react-navigation/native';
import { Avatar, ListRow } from '../../../components';

/** Opens the player's profile. Other props go to ListRow. */
export function PlayerRow({ user, ...props }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={user.nickname}
      subtitle={user.username && `@${user.username}`}
      onPress={() => navigation.push('Player', { userId: user.id })}
      {...props}
    />
  );
}
