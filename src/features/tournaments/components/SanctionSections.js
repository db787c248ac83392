import { useState } from 'react';
import { useRestorePointsMutation } from '../../../api';
import { Button, ListRow, RowCard } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { joinDetails } from '../../../utils/text';
import { formatDeductedPoints, listEntries } from '../tournamentLabels';
import { DeductionSheet } from './DeductionSheet';
import { EntryRow } from './EntryRow';
import { WithdrawalSheet } from './WithdrawalSheet';

function DeductionRow({ tournament, deduction }) {
  const [restorePoints] = useRestorePointsMutation();
  const [undoDeduction, isPending] = useAsyncAction(() =>
    restorePoints({
      tournamentId: tournament.id,
      deductionId: deduction.id,
    }).unwrap(),
  );
  const description = formatDeductedPoints(deduction.points);
  return (
    <ListRow
      title={deduction.team.name}
      subtitle={joinDetails(description, deduction.reason)}
      trailing={
        <Button
          isCompact
          requiresNetwork
          variant="secondary"
          label="Undo"
          aria-label={`Undo: ${description} from ${deduction.team.name}`}
          isLoading={isPending}
          onPress={undoDeduction}
        />
      }
    />
  );
}

/** Point deductions and withdrawals in a running tournament. */
export function SanctionSections({ tournament }) {
  const [visibleSheet, setVisibleSheet] = useState(null);
  const closeSheet = () => setVisibleSheet(null);
  return (
    <>
      <RowCard>
        {tournament.format === 'league' && (
          <ListRow
            icon="minus-circle-outline"
            title="Deduct points"
            subtitle="You can undo it later"
            onPress={() => setVisibleSheet('deduction')}
          />
        )}
        <ListRow
          icon="exit-run"
          title="Withdraw a team"
          subtitle="For the rest of the tournament"
          onPress={() => setVisibleSheet('withdrawal')}
        />
      </RowCard>
      <RowCard title="Deductions">
        {tournament.deductions.map(deduction => (
          <DeductionRow
            key={deduction.id}
            tournament={tournament}
            deduction={deduction}
          />
        ))}
      </RowCard>
      <RowCard title="Teams">
        {listEntries(tournament, 'admitted').map(({ team }) => (
          <EntryRow key={team.id} team={team} />
        ))}
      </RowCard>
      <RowCard title="Withdrawn">
        {listEntries(tournament, 'withdrawn').map(({ team }) => (
          <EntryRow key={team.id} team={team} />
        ))}
      </RowCard>
      <DeductionSheet
        tournament={tournament}
        isVisible={visibleSheet === 'deduction'}
        onClose={closeSheet}
      />
      <WithdrawalSheet
        tournament={tournament}
        isVisible={visibleSheet === 'withdrawal'}
        onClose={closeSheet}
      />
    </>
  );
}
