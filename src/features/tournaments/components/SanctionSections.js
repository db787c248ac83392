import {
  useRestorePointsMutation,
  useWithdrawTournamentEntryMutation,
} from '../../../api';
import {
  Button,
  Card,
  ConfirmSheet,
  ListRow,
  Row,
  SectionHeader,
} from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { formatCount } from '../../../utils/text';
import { describeDeduction, listEntries } from '../tournamentLabels';
import { useSheetSelection } from '../useSheetSelection';
import { DeductionSheet } from './DeductionSheet';
import { EntryRow } from './EntryRow';
import { RowCard } from './RowCard';

const WITHDRAWAL_MESSAGES = {
  league:
    "Their results leave the table, and their remaining matches are cancelled. You can't undo this.",
  knockout: "Their next opponent wins by walkover. You can't undo this.",
};

function describeDeductedPoints({ standings }, team) {
  const points = standings.find(row => row.team.id === team.id)?.deductedPoints;
  return points > 0 && `${formatCount(points, 'point')} deducted`;
}

function DeductionRow({ tournament, deduction }) {
  const [restorePoints] = useRestorePointsMutation();
  const [undoDeduction, isPending] = useAsyncAction(() =>
    restorePoints({
      tournamentId: tournament.id,
      deductionId: deduction.id,
    }).unwrap(),
  );
  return (
    <ListRow
      title={describeDeduction(deduction)}
      subtitle={deduction.reason}
      trailing={
        <Button
          isCompact
          requiresNetwork
          variant="secondary"
          label="Undo"
          aria-label={`Undo: ${describeDeduction(deduction)}`}
          isLoading={isPending}
          onPress={undoDeduction}
        />
      }
    />
  );
}

function TeamAction({ label, team, selection }) {
  return (
    <Button
      isCompact
      requiresNetwork
      variant="secondary"
      label={label}
      aria-label={`${label}: ${team.name}`}
      onPress={() => selection.open(team)}
    />
  );
}

/** Point deductions and withdrawals in a running tournament. */
export function SanctionSections({ tournament }) {
  const [withdrawTournamentEntry] = useWithdrawTournamentEntryMutation();
  const deduction = useSheetSelection();
  const withdrawal = useSheetSelection();
  return (
    <>
      <RowCard title="Deductions">
        {tournament.deductions.map(item => (
          <DeductionRow
            key={item.id}
            tournament={tournament}
            deduction={item}
          />
        ))}
      </RowCard>
      <SectionHeader title="Teams" />
      {listEntries(tournament, 'admitted').map(({ team }) => (
        <Card key={team.id}>
          <EntryRow
            team={team}
            note={describeDeductedPoints(tournament, team)}
          />
          <Row wrap>
            {tournament.format === 'league' && (
              <TeamAction
                label="Deduct points"
                team={team}
                selection={deduction}
              />
            )}
            <TeamAction label="Withdraw" team={team} selection={withdrawal} />
          </Row>
        </Card>
      ))}
      <RowCard title="Withdrawn">
        {listEntries(tournament, 'withdrawn').map(({ team }) => (
          <EntryRow key={team.id} team={team} />
        ))}
      </RowCard>
      <DeductionSheet tournament={tournament} selection={deduction} />
      <ConfirmSheet
        isDestructive
        isVisible={withdrawal.isVisible}
        title={`Withdraw ${withdrawal.item?.name}?`}
        message={WITHDRAWAL_MESSAGES[tournament.format]}
        confirmLabel="Withdraw team"
        onConfirm={() =>
          withdrawTournamentEntry({
            tournamentId: tournament.id,
            teamId: withdrawal.item.id,
          }).unwrap()
        }
        onClose={withdrawal.close}
      />
    </>
  );
}
