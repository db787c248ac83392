import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components';

export function TeamsButton({ inboxCount = 0, unreadCount = 0 }) {
  const navigation = useNavigation();
  const tab = unreadCount > 0 ? 'chats' : 'teams';
  return (
    <IconButton
      icon="forum-outline"
      label="Teams and chats"
      badgeCount={inboxCount + unreadCount}
      onPress={() => navigation.navigate('Teams', { tab })}
    />
  );
}
