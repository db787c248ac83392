import {
  listPageItems,
  useListMyTeamsInfiniteQuery,
  useRequestTournamentEntryMutation,
} from '../../../api';
import {
  Button,
  Notice,
  QueryState,
  RowCard,
  RowSkeleton,
} from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSheetSelection } from '../../../hooks/useSheetSelection';
import { useAccount } from '../../account/useAccount';
import { EntryRow } from './EntryRow';
import { RemoveEntrySheet } from './RemoveEntrySheet';

const ENTRY_NOTES = {
  requested: 'Waiting for the organiser',
  admitted: "You're in",
};

function CaptainedTeamRow({ tournament, team, onRemove }) {
  const [requestTournamentEntry] = useRequestTournamentEntryMutation();
  const [requestEntry, isPending] = useAsyncAction(() =>
    requestTournamentEntry({
      tournamentId: tournament.id,
      teamId: team.id,
    }).unwrap(),
  );
  const entry = tournament.entries.find(item => item.team.id === team.id);
  const label = entry ? 'Cancel' : 'Ask to enter';
  return (
    <EntryRow team={team} note={ENTRY_NOTES[entry?.status]}>
      <Button
        isCompact
        requiresNetwork
        variant={entry ? 'secondary' : 'primary'}
        label={label}
        aria-label={`${label}: ${team.name}`}
        isLoading={isPending}
        isDisabled={!entry && !tournament.isOpenForEntry}
        onPress={entry ? () => onRemove(team) : requestEntry}
      />
    </EntryRow>
  );
}

export function CaptainEntrySection({ tournament }) {
  const account = useAccount();
  const query = useListMyTeamsInfiniteQuery({ limit: 100 });
  const removal = useSheetSelection();
  const teams = listPageItems(query.currentData).filter(
    ({ captainId }) => captainId === account.id,
  );
  const needsCaptain =
    teams.length === 0 &&
    tournament.ownTeams.length === 0 &&
    tournament.isOpenForEntry;
  return (
    <QueryState query={query} skeleton={<RowSkeleton count={1} />}>
      {() => (
        <>
          {needsCaptain && (
            <Notice
              tone="info"
              message="A team's captain asks to enter. Share this page with yours, or start a team of your own from Home."
            />
          )}
          <RowCard title="Enter your team">
            {teams.map(team => (
              <CaptainedTeamRow
                key={team.id}
                tournament={tournament}
                team={team}
                onRemove={removal.open}
              />
            ))}
          </RowCard>
          <RemoveEntrySheet tournament={tournament} selection={removal} />
        </>
      )}
    </QueryState>
  );
}
