import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components';

export function NotificationsButton({ unreadCount }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="bell-outline"
      label="Notifications"
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
