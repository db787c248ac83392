import { useState } from 'react';
import { useWithdrawTournamentEntryMutation } from '../../../api';
import { ConfirmSheet } from '../../../components';
import { listEntries } from '../tournamentLabels';
import { TeamChips } from './TeamChips';

const MESSAGES = {
  league:
    "Its results leave the table, and its remaining matches are cancelled. You can't undo this.",
  knockout: "Its next opponent wins by walkover. You can't undo this.",
};

export function WithdrawalSheet({ tournament, isVisible, onClose }) {
  const [withdrawTournamentEntry] = useWithdrawTournamentEntryMutation();
  const [teamId, setTeamId] = useState(null);
  const entry = listEntries(tournament, 'admitted').find(
    ({ team }) => team.id === teamId,
  );
  return (
    <ConfirmSheet
      isDestructive
      isVisible={isVisible}
      title="Which team withdraws?"
      message={MESSAGES[tournament.format]}
      confirmLabel={entry ? `Withdraw ${entry.team.name}` : 'Withdraw team'}
      isConfirmDisabled={!entry}
      onConfirm={() =>
        withdrawTournamentEntry({
          tournamentId: tournament.id,
          teamId,
        }).unwrap()
      }
      onClose={onClose}
    >
      <TeamChips tournament={tournament} value={teamId} onChange={setTeamId} />
    </ConfirmSheet>
  );
}
