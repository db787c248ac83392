import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import {
  Avatar,
  Card,
  Icon,
  Row,
  Stack,
  StatTiles,
  Text,
} from '../../../components';
import { spacing, useColors } from '../../../theme';
import { formatCount, joinDetails } from '../../../utils/text';
import { Crest } from '../../teams/components/Crest';
import { joinTeamNames } from '../tournamentLabels';

const MAX_DISPLAY_NAME_LENGTH = 20;

function Glow() {
  const { primary } = useColors();
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
      <Defs>
        <RadialGradient id="glow" cx="50%" cy="50%" r="50%">
          <Stop offset="0" stopColor={primary} stopOpacity={0.45} />
          <Stop offset="1" stopColor={primary} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#glow)" />
    </Svg>
  );
}

function HonourRow({ leading, caption, text, trailing }) {
  return (
    <Row accessible gap="md">
      {leading}
      <Stack fill>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
        <Text variant="row">{text}</Text>
      </Stack>
      {trailing}
    </Row>
  );
}

function Honours({ runnersUp, topScorers }) {
  const [topScorer] = topScorers;
  return runnersUp.length === 0 && !topScorer ? null : (
    <Card>
      <Stack gap="md">
        {runnersUp.length > 0 && (
          <HonourRow
            leading={<Crest team={runnersUp[0]} size={36} />}
            caption="Runners-up"
            text={joinTeamNames(runnersUp)}
          />
        )}
        {topScorer && (
          <HonourRow
            leading={<Avatar user={topScorer.user} size={36} />}
            caption={topScorers.length > 1 ? 'Top scorers' : 'Top scorer'}
            text={joinDetails(
              topScorers.map(({ user }) => user.nickname).join(', '),
              formatCount(topScorer.goals, 'goal'),
            )}
            trailing={<Icon name="medal" size={24} color="accent" />}
          />
        )}
      </Stack>
    </Card>
  );
}

const buildCountStat = (value, singular) => ({
  label: value === 1 ? singular : `${singular}s`,
  value,
});

/** A knockout's champion won every tie, but `winCount` leaves out shoot-outs. */
const listStats = (row, format) =>
  format === 'league'
    ? [
        buildCountStat(row.points, 'Point'),
        buildCountStat(row.winCount, 'Win'),
        buildCountStat(row.goalsFor, 'Goal'),
      ]
    : [
        buildCountStat(row.matchCount, 'Win'),
        buildCountStat(row.goalsFor, 'Goal'),
        { label: 'Conceded', value: row.goalsAgainst },
      ];

/** The picture that is shared. Android captures only an opaque view that is not collapsable. */
export function CelebrationPoster({ celebration, ref }) {
  const { background } = useColors();
  const { name, format, champions } = celebration;
  return (
    <View ref={ref} collapsable={false} style={{ backgroundColor: background }}>
      <Glow />
      <Stack gap="md" style={styles.content}>
        <Stack gap="sm" align="center" style={styles.headline}>
          <Icon name="trophy" size={136} color="primary" />
          <Text variant="caption" color="accent" align="center">
            {champions.length > 0 ? `${name} · Champions` : `${name} has ended`}
          </Text>
          {champions.map(({ team }) => (
            <Row key={team.id} gap="md">
              <Crest team={team} size={48} />
              <Text
                variant={
                  team.name.length > MAX_DISPLAY_NAME_LENGTH
                    ? 'title'
                    : 'display'
                }
                role="heading"
                style={styles.teamName}
              >
                {team.name}
              </Text>
            </Row>
          ))}
        </Stack>
        {champions.length === 1 && (
          <StatTiles stats={listStats(champions[0], format)} />
        )}
        <Honours {...celebration} />
        <Text variant="caption" color="muted" align="center">
          Kickslot
        </Text>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  headline: { paddingVertical: spacing.md },
  teamName: { flexShrink: 1 },
});
