import { useLinkTo } from '@react-navigation/native';
import {
  useGetUnreadCountQuery,
  useListNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
} from '../../../api';
import {
  Button,
  EmptyState,
  PaginatedList,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { NotificationCard } from '../components/NotificationCard';

export function NotificationsScreen() {
  const openLink = useLinkTo();
  const query = useListNotificationsInfiniteQuery();
  const { data: unread } = useGetUnreadCountQuery();
  const [markNotificationRead] = useMarkNotificationReadMutation();
  const [markAllNotificationsRead] = useMarkAllNotificationsReadMutation();
  const [markAllRead, isMarking] = useAsyncAction(() =>
    markAllNotificationsRead().unwrap(),
  );

  function openNotification({ id, link }) {
    markNotificationRead({ notificationId: id });
    openLink(link);
  }

  return (
    <Screen>
      <ScreenHeader title="Notifications">
        {unread?.unreadCount > 0 && (
          <Button
            isCompact
            requiresNetwork
            variant="text"
            label="Mark all read"
            isLoading={isMarking}
            onPress={markAllRead}
          />
        )}
      </ScreenHeader>
      <PaginatedList
        query={query}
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
