import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  useCreateCalendarSubscriptionMutation,
  useGetCalendarSubscriptionQuery,
  useRevokeCalendarSubscriptionMutation,
} from '../../../api';
import {
  Button,
  ConfirmSheet,
  IconTile,
  QueryState,
  Screen,
  ScreenBody,
  ScreenHeader,
  Stack,
  Text,
} from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { spacing } from '../../../theme';
import { CalendarFeedSection } from '../components/CalendarFeedSection';

function Introduction() {
  return (
    <Stack gap="sm" align="center" style={styles.introduction}>
      <IconTile icon="calendar-sync" size={84} isRound />
      <Text variant="heading" align="center" role="heading">
        Every match, in your calendar
      </Text>
      <Text color="muted" align="center">
        Subscribe once. New matches, moves and cancellations then appear by
        themselves.
      </Text>
    </Stack>
  );
}

function CreateLinkButton({ isRefreshing }) {
  const [createSubscription] = useCreateCalendarSubscriptionMutation();
  const [createLink, isPending] = useAsyncAction(() =>
    createSubscription().unwrap(),
  );
  return (
    <Button
      requiresNetwork
      icon="link-variant"
      label="Create my private link"
      isLoading={isPending || isRefreshing}
      onPress={createLink}
    />
  );
}

export function CalendarSubscriptionScreen() {
  const query = useGetCalendarSubscriptionQuery();
  const [revokeSubscription] = useRevokeCalendarSubscriptionMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen>
      <ScreenHeader title="Calendar" />
      <QueryState query={query}>
        {({ links }) => (
          <ScreenBody onRefresh={query.refetch}>
            <Introduction />
            {links ? (
              <CalendarFeedSection
                links={links}
                onRevoke={() => setIsConfirming(true)}
              />
            ) : (
              <CreateLinkButton isRefreshing={query.isFetching} />
            )}
          </ScreenBody>
        )}
      </QueryState>
      <ConfirmSheet
        isDestructive
        title="Turn off the link?"
        message="Every calendar that uses it stops updating. You can create a new link afterwards, and the old one never works again."
        confirmLabel="Yes, turn it off"
        isVisible={isConfirming}
        onConfirm={() => revokeSubscription().unwrap()}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingVertical: spacing.md },
});
