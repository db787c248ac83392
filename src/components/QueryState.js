import { getErrorMessage } from '../api';
import { useIsOffline } from '../hooks/useIsOffline';
import { isAccessError } from '../hooks/useSavedQuery';
import { formatTimeAgo } from '../utils/time';
import { EmptyState } from './EmptyState';
import { ScreenSkeleton } from './Skeleton';
import { Text } from './Text';

function QueryError({ query }) {
  const { error, refetch } = query;
  const message = getErrorMessage(error);
  if (isAccessError(error)) {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title="Not available"
        message={message}
      />
    );
  }
  const isUnreachable = error.code === 'unreachable';
  return (
    <EmptyState
      icon={isUnreachable ? 'wifi-off' : 'alert-circle-outline'}
      tone="neutral"
      title={isUnreachable ? 'No connection' : "That didn't load"}
      message={message}
      actionLabel="Try again"
      onAction={refetch}
    />
  );
}

/** While offline, says how old the data of a `useSavedQuery` result is. */
export function SavedAtNote({ query }) {
  return useIsOffline() && query.savedAt ? (
    <Text variant="detail" color="muted" align="center">
      Saved {formatTimeAgo(query.savedAt)}
    </Text>
  ) : null;
}

/** Renders `children(data)` once `query` has data, even if a later refetch failed. */
export function QueryState({ query, skeleton, children }) {
  if (query.currentData && !isAccessError(query.error)) {
    return children(query.currentData);
  }
  if (query.error && !query.isFetching) {
    return <QueryError query={query} />;
  }
  return skeleton ?? <ScreenSkeleton />;
}
