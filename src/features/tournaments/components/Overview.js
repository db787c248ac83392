import { useNavigation } from '@react-navigation/native';
import { Card, Icon, Row, Stack, Text } from '../../../components';
import { joinTeamNames } from '../tournamentLabels';
import { AboutSection } from './AboutSection';
import { Bracket } from './Bracket';
import { LeaderCard } from './LeaderCard';
import { StandingsTable } from './StandingsTable';

function ChampionsCard({ tournament }) {
  const navigation = useNavigation();
  return (
    <Card
      isHighlighted
      onPress={() =>
        navigation.push('Celebration', { tournamentId: tournament.id })
      }
    >
      <Row gap="md">
        <Icon name="trophy" size={40} color="accent" />
        <Stack fill>
          <Text variant="caption" color="accent">
            Champions
          </Text>
          <Text variant="row">{joinTeamNames(tournament.champions)}</Text>
          <Text variant="detail" color="muted">
            See the celebration
          </Text>
        </Stack>
        <Icon name="chevron-right" color="muted" />
      </Row>
    </Card>
  );
}

export function Overview({ tournament }) {
  const [topScorer, ...tiedScorers] = tournament.topScorers;
  return (
    <Stack gap="md">
      {tournament.champions.length > 0 && (
        <ChampionsCard tournament={tournament} />
      )}
      {tournament.format === 'league' ? (
        <StandingsTable tournament={tournament} />
      ) : (
        <Bracket tournament={tournament} />
      )}
      {topScorer && (
        <LeaderCard
          leader={topScorer}
          statistic="goals"
          caption={tiedScorers.length > 0 ? 'Joint top scorer' : 'Top scorer'}
        />
      )}
      <AboutSection tournament={tournament} />
    </Stack>
  );
}
