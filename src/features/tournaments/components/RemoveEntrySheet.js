import { useRemoveTournamentEntryMutation } from '../../../api';
import { ConfirmSheet } from '../../../components';

/** `selection` is a `useSheetSelection` of a team. */
export function RemoveEntrySheet({ tournament, selection }) {
  const [removeTournamentEntry] = useRemoveTournamentEntryMutation();
  const team = selection.item;
  return (
    <ConfirmSheet
      isDestructive
      isVisible={selection.isVisible}
      title={`Take ${team?.name} off the list?`}
      message={`They won't play in ${tournament.name}, unless they enter again before it starts.`}
      confirmLabel="Take off the list"
      onConfirm={() =>
        removeTournamentEntry({
          tournamentId: tournament.id,
          teamId: team.id,
        }).unwrap()
      }
      onClose={selection.close}
    />
  );
}
