import { useState } from 'react';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Button, IconButton } from '../../../components';
import { useIsMotionReduced } from '../../../hooks/useIsMotionReduced';
import { spacing } from '../../../theme';
import { MessageRow } from './MessageRow';

// Beyond this offset from the latest message, a new message does not move the list.
const SCROLLED_OFFSET = 120;
const POSITION_OPTIONS = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: SCROLLED_OFFSET,
};

function RetryButton({ label, onPress }) {
  return (
    <View style={styles.status}>
      <Button isCompact variant="secondary" label={label} onPress={onPress} />
    </View>
  );
}

function EarlierMessagesStatus({ query }) {
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label="Loading earlier messages"
        style={styles.status}
      />
    );
  }
  return (
    <RetryButton label="Load earlier messages" onPress={query.fetchNextPage} />
  );
}

/** An inverted list: the latest message is at offset 0. Other props go to each MessageRow. */
export function MessageList({ listRef, query, rows, intro, ...rowProps }) {
  const isMotionReduced = useIsMotionReduced();
  const [isScrolled, setIsScrolled] = useState(false);
  const hasRefetchFailed = query.isError && !query.isFetchNextPageError;

  function fetchEarlierMessages() {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  }

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        focusable
        data={rows}
        renderItem={({ item }) => <MessageRow row={item} {...rowProps} />}
        initialNumToRender={20}
        onEndReached={fetchEarlierMessages}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > SCROLLED_OFFSET)
        }
        maintainVisibleContentPosition={POSITION_OPTIONS}
        keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={
          query.hasNextPage ? <EarlierMessagesStatus query={query} /> : intro
        }
        contentContainerStyle={styles.content}
      />
      {hasRefetchFailed && rowProps.canRetry && (
        <RetryButton label="Load new messages" onPress={query.refetch} />
      )}
      {isScrolled && (
        <View style={styles.latestButton}>
          <IconButton
            icon="chevron-double-down"
            label="Go to the latest message"
            onPress={() =>
              listRef.current.scrollToOffset({
                offset: 0,
                animated: !isMotionReduced,
              })
            }
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  status: { alignSelf: 'center', padding: spacing.sm },
  latestButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
