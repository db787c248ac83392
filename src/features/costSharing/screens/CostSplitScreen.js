import { useState } from 'react';
import {
  EmptyState,
  Notice,
  QueryState,
  SavedAtNote,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../../components';
import { PayShareBar } from '../components/PayShareBar';
import { SplitProgress } from '../components/SplitProgress';
import { SplitProposal } from '../components/SplitProposal';
import { TeammateShare } from '../components/TeammateShare';
import { useCostSplit } from '../useCostSplit';

export function CostSplitScreen({ route }) {
  const { matchId } = route.params;
  const { query, split } = useCostSplit(matchId);
  const [isSplittingAgain, setIsSplittingAgain] = useState(false);

  function renderSplit() {
    const canPropose = split?.isBooker && !split.isCancelled;
    if (
      canPropose &&
      (!split.isRequested || (isSplittingAgain && split.proposal.length > 0))
    ) {
      return (
        <SplitProposal
          matchId={matchId}
          split={split}
          onRefresh={query.refetch}
          onClose={
            split.isRequested ? () => setIsSplittingAgain(false) : undefined
          }
        />
      );
    }
    if (!split?.ownShare) {
      return (
        <EmptyState
          icon="call-split"
          tone="neutral"
          title="Nothing to pay"
          message="You haven't been asked for a share of this match."
        />
      );
    }
    return (
      <>
        <ScreenBody onRefresh={query.refetch}>
          {split.isCancelled && (
            <Notice
              tone="neutral"
              icon="cash-refund"
              message="This booking was cancelled, so no share is due. Refunds go to the cards that paid; cash is settled between you."
            />
          )}
          {split.isBooker ? (
            <SplitProgress
              matchId={matchId}
              split={split}
              onSplitAgain={() => setIsSplittingAgain(true)}
            />
          ) : (
            <TeammateShare split={split} />
          )}
          <SavedAtNote query={query} />
        </ScreenBody>
        <PayShareBar matchId={matchId} split={split} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={split?.isBooker === false ? 'Your share' : 'Split the cost'}
      />
      <QueryState query={query}>{renderSplit}</QueryState>
    </Screen>
  );
}
