import { useNavigation } from '@react-navigation/native';
import { Card, Photo, Row, Stack, Text, Touchable } from '../../../components';
import { createStylesHook, radii, spacing } from '../../../theme';
import { Crest } from '../../teams/components/Crest';
import { formatScore, hasTwoTeams } from '../matchLabels';
import { MatchBand } from './MatchBand';

function TeamLink({ team }) {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Touchable
      onPress={() => navigation.push('Team', { teamId: team.id })}
      style={styles.team}
    >
      <Crest team={team} size={68} />
      <Text variant="row" color="onDark" align="center" style={styles.teamName}>
        {team.name}
      </Text>
    </Touchable>
  );
}

export function MatchHero({ match }) {
  const styles = useStyles();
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
            <Stack style={styles.score}>
              <Text variant="title" color="primary">
                {formatScore(match)}
              </Text>
            </Stack>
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

const useStyles = createStylesHook(colors => ({
  teams: { padding: spacing.lg, paddingTop: 48 },
  team: { flex: 1, alignItems: 'center', gap: spacing.sm },
  teamName: { alignSelf: 'stretch' },
  score: {
    marginTop: spacing.xl,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.overlay,
  },
  title: { marginTop: 56 },
}));
