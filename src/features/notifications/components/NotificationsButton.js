import { useNavigation } from '@react-navigation/native';
import { useGetUnreadCountQuery } from '../../../api';
import { IconButton } from '../../../components';

export function NotificationsButton() {
  const navigation = useNavigation();
  const { data } = useGetUnreadCountQuery();
  return (
    <IconButton
      icon="bell-outline"
      label="Notifications"
      badgeCount={data?.unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
