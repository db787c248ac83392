import { useGetUnreadCountQuery } from '../../../api';
import { NotificationsButton } from '../../notifications/components/NotificationsButton';
import { ComplexTabScreen } from '../../ownerVenues/components/ComplexTabScreen';
import { DashboardOverview } from '../components/DashboardOverview';

export function DashboardScreen() {
  const { data } = useGetUnreadCountQuery();
  return (
    <ComplexTabScreen
      title="Dashboard"
      actions={<NotificationsButton unreadCount={data?.unreadCount} />}
    >
      {complex => <DashboardOverview complex={complex} />}
    </ComplexTabScreen>
  );
}
