import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, Photo, Row, Text, Touchable } from '../../../components';
import { spacing } from '../../../theme';
import { Crest } from '../../teams/components/Crest';
import { formatScore, hasTwoTeams } from '../matchLabels';
import { MatchBand } from './MatchBand';

function TeamLink({ team }) {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.push('Team', { teamId: team.id })}
      style={styles.team}
    >
      <Crest team={team} size={68} />
      <Text variant="section" color="onDark" align="center">
        {team.name}
      </Text>
    </Touchable>
  );
}

export function MatchHero({ match }) {
  const { homeTeam, awayTeam, field } = match;
  return (
    <Card isFlush>
      <MatchBand match={match} />
      <Photo
        hasScrim
        size="detail"
        image={field?.photos[0]}
        fallbackKey={field?.id ?? match.id}
      >
        <Row justify="center" align="flex-start" style={styles.teams}>
          {homeTeam && <TeamLink team={homeTeam} />}
          {hasTwoTeams(match) && (
            <Text variant="title" color="primary" style={styles.score}>
              {formatScore(match)}
            </Text>
          )}
          {awayTeam && <TeamLink team={awayTeam} />}
          {!homeTeam && !awayTeam && (
            <Text variant="title" color="onDark" style={styles.title}>
              {match.title}
            </Text>
          )}
        </Row>
      </Photo>
    </Card>
  );
}

const styles = StyleSheet.create({
  teams: { padding: spacing.lg, paddingTop: 48 },
  team: { flex: 1, alignItems: 'center', gap: spacing.sm },
  score: { marginTop: spacing.xl },
  title: { marginTop: 56 },
});
