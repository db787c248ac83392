import { useNavigation } from '@react-navigation/native';
import { LinkCard } from '../../../components';
import { hasTwoTeams } from '../../matches/matchLabels';
import { describeFormat } from '../tournamentLabels';
import { useSavedTournament } from '../useSavedTournament';
import { FixtureActions } from './FixtureActions';

function TournamentRows({ match }) {
  const navigation = useNavigation();
  const { tournamentId } = match;
  const tournament = useSavedTournament(tournamentId).currentData;
  const canManage =
    tournament?.canOrganise &&
    tournament.status === 'running' &&
    match.status !== 'cancelled' &&
    hasTwoTeams(match);
  return (
    <>
      {canManage && <FixtureActions match={match} today={tournament.today} />}
      <LinkCard
        icon="trophy-outline"
        title={tournament?.name ?? 'Tournament'}
        subtitle={tournament && describeFormat(tournament)}
        onPress={() => navigation.navigate('Tournament', { tournamentId })}
      />
    </>
  );
}

/** On a fixture's match: its tournament, and the organiser's actions. */
export function FixtureSection({ match }) {
  return match.tournamentId ? <TournamentRows match={match} /> : null;
}
