import { useNavigation } from '@react-navigation/native';
import { useGetTeamInboxQuery } from '../../../api';
import { IconButton } from '../../../components';

export function TeamsButton() {
  const navigation = useNavigation();
  const { data: inbox } = useGetTeamInboxQuery();
  return (
    <IconButton
      icon="shield-account-outline"
      label="My teams"
      badgeCount={inbox?.items.length}
      onPress={() => navigation.navigate('Teams')}
    />
  );
}
