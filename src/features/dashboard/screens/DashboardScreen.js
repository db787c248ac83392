import { NotificationsButton } from '../../notifications/components/NotificationsButton';
import { ComplexTabScreen } from '../../ownerVenues/components/ComplexTabScreen';
import { DashboardOverview } from '../components/DashboardOverview';

export function DashboardScreen() {
  return (
    <ComplexTabScreen title="Dashboard" actions={<NotificationsButton />}>
      {complex => <DashboardOverview complex={complex} />}
    </ComplexTabScreen>
  );
}
