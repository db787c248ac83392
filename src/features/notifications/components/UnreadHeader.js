import {
  useGetUnreadCountQuery,
  useMarkAllNotificationsReadMutation,
} from '../../../api';
import { Button, Row, Text } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

export function UnreadHeader() {
  const unreadCount = useGetUnreadCountQuery().data?.unreadCount;
  const [markAllNotificationsRead] = useMarkAllNotificationsReadMutation();
  const [markAllRead, isMarking] = useAsyncAction(() =>
    markAllNotificationsRead().unwrap(),
  );
  if (!unreadCount) {
    return null;
  }
  return (
    <Row wrap justify="space-between">
      <Text variant="caption" color="muted">
        {unreadCount} unread
      </Text>
      <Button
        isCompact
        requiresNetwork
        variant="secondary"
        icon="check-all"
        label="Mark all read"
        isLoading={isMarking}
        onPress={markAllRead}
      />
    </Row>
  );
}
