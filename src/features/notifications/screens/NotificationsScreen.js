import { useLinkTo } from '@react-navigation/native';
import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationReadMutation,
} from '../../../api';
import {
  EmptyState,
  PaginatedList,
  RowSkeleton,
  Screen,
  ScreenHeader,
} from '../../../components';
import { NotificationCard } from '../components/NotificationCard';
import { UnreadHeader } from '../components/UnreadHeader';

export function NotificationsScreen() {
  const openLink = useLinkTo();
  const query = useListNotificationsInfiniteQuery();
  const [markNotificationRead] = useMarkNotificationReadMutation();

  function openNotification({ id, link }) {
    markNotificationRead({ notificationId: id });
    openLink(link);
  }

  return (
    <Screen>
      <ScreenHeader title="Notifications" />
      <PaginatedList
        query={query}
        header={<UnreadHeader />}
        skeleton={<RowSkeleton />}
        renderItem={notification => (
          <NotificationCard
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={
          <EmptyState
            icon="bell-outline"
            title="You're all caught up"
            message="Payments, bookings and news about your matches will show up here."
          />
        }
      />
    </Screen>
  );
}
