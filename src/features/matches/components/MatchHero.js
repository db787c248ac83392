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
      <Crest team={team} size={60} />
      <Text variant="row" color="onDark" align="center" style={styles.teamName}>
        {team.name}
      </Text>
    </Touchable>
  );
}

/** Lies between the crests, so that each name has half of the card's width. */
function Score({ match }) {
  const styles = useStyles();
  return (
    <Stack style={styles.score}>
      <Text variant="title" color="primary" maxFontSizeMultiplier={1}>
        {formatScore(match)}
      </Text>
    </Stack>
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
          {awayTeam && <TeamLink team={awayTeam} />}
          {!homeTeam && !awayTeam && (
            <Text variant="title" color="onDark" style={styles.title}>
              {match.title}
            </Text>
          )}
        </Row>
        {hasTwoTeams(match) && <Score match={match} />}
      </Photo>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  teams: {
    paddingHorizontal: spacing.xs,
    paddingTop: 48,
    paddingBottom: spacing.lg,
  },
  team: { flex: 1, alignItems: 'center', gap: spacing.sm },
  teamName: { alignSelf: 'stretch' },
  score: {
    position: 'absolute',
    top: 62,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.overlay,
  },
  title: { marginTop: 56 },
}));
