import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Card,
  Icon,
  IconTile,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import { useHasMinWidth } from '../../../hooks/useHasMinWidth';
import { spacing } from '../../../theme';
import { Crest } from '../../teams/components/Crest';
import { formatScore, getVenueLabel, hasTwoTeams } from '../matchLabels';
import { MatchBand } from './MatchBand';

const CREST_SIZE = 36;
// The window width, divided by the font scale, below which a name does not fit beside its crest.
const MIN_INLINE_WIDTH = 360;

function TeamSide({ team, isAway }) {
  const isInline = useHasMinWidth(MIN_INLINE_WIDTH);
  if (!isInline) {
    return (
      <Stack fill gap="xs" align="center" style={styles.stacked}>
        <Crest team={team} size={CREST_SIZE} />
        <Text variant="label" align="center" numberOfLines={3}>
          {team.name}
        </Text>
      </Stack>
    );
  }
  return (
    <Row style={[styles.fill, isAway && styles.reversed]}>
      <Crest team={team} size={CREST_SIZE} />
      <Text
        variant="label"
        align={isAway ? 'right' : 'left'}
        numberOfLines={3}
        style={styles.fill}
      >
        {team.name}
      </Text>
    </Row>
  );
}

function Opponents({ match }) {
  const hasScore = match.resultStatus === 'confirmed';
  return (
    <Row>
      <TeamSide team={match.homeTeam} />
      <Text
        variant={hasScore ? 'section' : 'caption'}
        color={hasScore ? 'text' : 'muted'}
      >
        {formatScore(match)}
      </Text>
      <TeamSide isAway team={match.awayTeam} />
    </Row>
  );
}

function SingleSide({ match }) {
  return (
    <Row>
      {match.homeTeam ? (
        <Crest team={match.homeTeam} size={CREST_SIZE} />
      ) : (
        <IconTile icon="soccer" size={CREST_SIZE} isRound />
      )}
      <Text variant="row" style={styles.fill}>
        {match.title}
      </Text>
    </Row>
  );
}

/** Opens the match. `children` go under the pressable part, so they may be controls. */
export function MatchCard({ match, children }) {
  const navigation = useNavigation();
  return (
    <Card isFlush>
      <Touchable
        onPress={() => navigation.navigate('Match', { matchId: match.id })}
      >
        <MatchBand match={match} />
        <Stack gap="md" style={styles.body}>
          {hasTwoTeams(match) ? (
            <Opponents match={match} />
          ) : (
            <SingleSide match={match} />
          )}
          <Row gap="xs">
            <Icon name="map-marker" size={16} color="muted" />
            <Text variant="detail" color="muted" style={styles.fill}>
              {getVenueLabel(match)}
            </Text>
            <Icon name="chevron-right" size={16} color="muted" />
          </Row>
        </Stack>
      </Touchable>
      {children && <Stack style={styles.footer}>{children}</Stack>}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: 14, paddingVertical: spacing.md },
  footer: { paddingHorizontal: 14, paddingBottom: spacing.md },
  fill: { flex: 1 },
  stacked: { alignSelf: 'flex-start' },
  reversed: { flexDirection: 'row-reverse' },
});
