import { useNavigation } from '@react-navigation/native';
import {
  ListRow,
  Notice,
  Row,
  SectionHeader,
  Stack,
  Text,
} from '../../../components';
import { formatCount, joinDetails } from '../../../utils/text';
import { formatDate } from '../../../utils/time';
import { OutcomeDot } from '../../results/components/RecentForm';
import { describeStatistics } from '../../results/resultLabels';
import { Crest } from '../../teams/components/Crest';

function RecentMatchRow({ match }) {
  const navigation = useNavigation();
  const { opponent, outcome } = match;
  const openMatch = () => navigation.push('Match', { matchId: match.id });
  const score = outcome && (
    <Row>
      <Text variant="section">
        {match.goalsFor}–{match.goalsAgainst}
      </Text>
      <OutcomeDot outcome={outcome} size={24} />
    </Row>
  );
  return (
    <ListRow
      icon="soccer"
      leading={opponent && <Crest team={opponent} size={40} />}
      title={opponent ? `vs ${opponent.name}` : match.title}
      subtitle={joinDetails(
        formatDate(match.date),
        opponent && !outcome && 'No result yet',
        describeStatistics(match),
      )}
      trailing={score}
      onPress={match.canOpen ? openMatch : undefined}
    />
  );
}

function TournamentRow({ tournamentId, tournamentName, stats }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="trophy"
      title={tournamentName}
      subtitle={joinDetails(
        formatCount(stats.appearances, 'match', 'matches'),
        describeStatistics(stats),
        `${stats.minutes.toLocaleString('en')} min`,
      )}
      onPress={() => navigation.push('Tournament', { tournamentId })}
    />
  );
}

/** A profile's recent matches and its statistics per tournament. */
export function ProfileHistory({
  profile: { recentMatches, tournamentStats },
}) {
  return (
    <>
      <SectionHeader title="Recent matches" icon="history" />
      {recentMatches.length === 0 ? (
        <Notice tone="neutral" message="Played matches will appear here." />
      ) : (
        <Stack>
          {recentMatches.map(match => (
            <RecentMatchRow key={match.id} match={match} />
          ))}
        </Stack>
      )}
      {tournamentStats.length > 0 && (
        <>
          <SectionHeader title="By tournament" icon="chart-bar" />
          <Stack>
            {tournamentStats.map(item => (
              <TournamentRow key={item.tournamentId} {...item} />
            ))}
          </Stack>
        </>
      )}
    </>
  );
}
