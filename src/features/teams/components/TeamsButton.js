import { useNavigation } from '@react-navigation/native';
import { useGetTeamInboxQuery } from '../../../api';
import { IconButton } from '../../../components';
import { useUnreadMessageCount } from '../../chat/useUnreadMessageCount';

export function TeamsButton() {
  const navigation = useNavigation();
  const { data: inbox } = useGetTeamInboxQuery();
  const pendingCount = inbox?.items.length ?? 0;
  const unreadCount = useUnreadMessageCount();
  const tab = unreadCount > 0 ? 'chats' : 'teams';
  return (
    <IconButton
      icon="forum-outline"
      label="Teams and chats"
      badgeCount={pendingCount + unreadCount}
      onPress={() => navigation.navigate('Teams', { tab })}
    />
  );
}
