import { Stack, Text } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { PlayerList } from '../../players/components/PlayerList';

/** What each player would be asked to pay. */
export function ProposalList({ split }) {
  function renderAmount(user) {
    const { amount, isCapped } = split.proposal.find(
      share => share.user === user,
    );
    return (
      <Stack align="flex-end">
        <Text variant="row">{formatMoney(amount, split.currency)}</Text>
        {isCapped && (
          <Text variant="detail" color="muted">
            Guest price
          </Text>
        )}
      </Stack>
    );
  }
  return (
    <PlayerList
      users={split.proposal.map(share => share.user)}
      renderAccessory={renderAmount}
    />
  );
}
