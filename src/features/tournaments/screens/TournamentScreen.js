import { QueryState, Screen, ScreenHeader } from '../../../components';
import { isAccessError } from '../../../hooks/useSavedQuery';
import { Competition } from '../components/Competition';
import { DraftTournament } from '../components/DraftTournament';
import { useSavedTournament } from '../useSavedTournament';

export function TournamentScreen({ route }) {
  const query = useSavedTournament(route.params.tournamentId);
  const hasCover = Boolean(query.currentData) && !isAccessError(query.error);
  return (
    <Screen isEdgeToEdge={hasCover}>
      {!hasCover && <ScreenHeader title="Tournament" />}
      <QueryState query={query}>
        {tournament =>
          tournament.status === 'draft' ? (
            <DraftTournament tournament={tournament} query={query} />
          ) : (
            <Competition tournament={tournament} query={query} />
          )
        }
      </QueryState>
    </Screen>
  );
}
