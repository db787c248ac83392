import { useNavigation } from '@react-navigation/native';
import { getErrorMessage, useRequestCostSharesMutation } from '../../../api';
import {
  Button,
  EmptyState,
  FormFooter,
  ScreenBody,
  SectionHeader,
  Text,
} from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { formatCount } from '../../../utils/text';
import { ProposalList } from './ProposalList';
import { SplitHeader } from './SplitHeader';

function explainProposal({ isRequested, balance }) {
  if (isRequested) {
    return 'What each player has already paid counts toward their new share.';
  }
  return balance > 0
    ? "Shares are fixed when you ask for them. Players pay what's left on the booking in the app, and the rest to you."
    : 'The booking is fully paid, so players pay you directly. Keep track of it here.';
}

/** The shares before the booker requests them. With `onClose`, they replace an earlier split. */
export function SplitProposal({ matchId, split, onRefresh, onClose }) {
  const navigation = useNavigation();
  const [requestCostShares, { error }] = useRequestCostSharesMutation();
  const [requestShares, isRequesting] = useAsyncAction(async () => {
    const expectedUserIds = split.proposal.map(share => share.user.id);
    const result = await requestCostShares({
      matchId,
      costSplitRequest: { expectedUserIds },
    });
    if (!result.error) {
      onClose?.();
    }
  });

  if (split.proposal.length === 0) {
    return (
      <EmptyState
        icon="call-split"
        title="Nobody else is in"
        message="The cost is split among the players who say they're in. You can invite players until kick-off."
        actionLabel="Open match"
        onAction={() => navigation.popTo('Match', { matchId })}
      />
    );
  }
  return (
    <>
      <ScreenBody onRefresh={onRefresh}>
        <SplitHeader
          split={split}
          caption={split.isHalf ? "Your team's half" : 'Total to split'}
          amount={split.amount}
        >
          <Text color="muted">{explainProposal(split)}</Text>
        </SplitHeader>
        <SectionHeader
          icon="account-group"
          title={`Split among ${formatCount(split.proposal.length, 'player')}`}
        />
        <ProposalList split={split} />
      </ScreenBody>
      <FormFooter errorMessage={error && getErrorMessage(error)}>
        <Button
          requiresNetwork
          label={split.isRequested ? 'Request new shares' : 'Request payment'}
          isLoading={isRequesting}
          onPress={requestShares}
        />
        {onClose && (
          <Button
            isCompact
            variant="text"
            label="Keep current shares"
            onPress={onClose}
          />
        )}
      </FormFooter>
    </>
  );
}
