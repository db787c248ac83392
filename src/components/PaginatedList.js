import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { listPageItems } from '../api';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { isAccessError } from '../hooks/useSavedQuery';
import { spacing } from '../theme';
import { Button } from './Button';
import { QueryState, SavedAtNote } from './QueryState';
import { CardSkeleton } from './Skeleton';

function ListFooter({ query }) {
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label="Loading more" />;
  }
  if (query.isFetchNextPageError) {
    return (
      <Button
        isCompact
        variant="secondary"
        label="Load more"
        onPress={query.fetchNextPage}
      />
    );
  }
  return <SavedAtNote query={query} />;
}

/**
 * The list of an infinite `query`, with its loading, error, `empty` and end states. `renderItem`
 * receives the item and its index. Other props go to FlatList.
 */
export function PaginatedList({
  query,
  renderItem,
  header,
  empty,
  skeleton,
  contentContainerStyle,
  ...props
}) {
  const data = isAccessError(query.error) ? undefined : query.currentData;
  const items = useMemo(() => listPageItems(data), [data]);

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      focusable
      data={items}
      renderItem={({ item, index }) => renderItem(item, index)}
      onEndReached={fetchNextPage}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(query.refetch)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryState query={query} skeleton={skeleton ?? <CardSkeleton />}>
          {() => empty}
        </QueryState>
      }
      ListFooterComponent={<ListFooter query={query} />}
      style={styles.list}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
