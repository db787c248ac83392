import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, IconTile, Pill, Row, Stack, Text } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { formatDate, formatDateTime, formatTime } from '../../../utils/time';
import { hasTwoTeams } from '../../matches/matchLabels';
import { getScore, getTeam } from '../../results/resultDraft';
import { Crest } from '../../teams/components/Crest';
import { isOwnTeam } from '../tournamentLabels';

const CREST_SIZE = 26;
const STATUS_PILLS = {
  reported: { label: 'Reported', tone: 'warning' },
  disputed: { label: 'Disputed', tone: 'error' },
  in_progress: { label: 'Playing now', tone: 'success' },
  finished: { label: 'Result due', tone: 'warning' },
};

function getPill({ match, absence }) {
  if (absence) {
    return { label: absence === 'both' ? 'Both absent' : 'Walkover' };
  }
  if (match.resultStatus === 'confirmed') {
    return match.homeShootoutScore === null ? null : { label: 'Penalties' };
  }
  return STATUS_PILLS[match.resultStatus] ?? STATUS_PILLS[match.status];
}

function describeUndatedMatch({ status, resultStatus, homeTeam, awayTeam }) {
  if (status === 'cancelled') {
    return Boolean(homeTeam) === Boolean(awayTeam)
      ? 'Not played'
      : 'Straight through';
  }
  return resultStatus === 'confirmed' ? 'Not played' : 'Date to be set';
}

function describeSchedule(match, isCompact, hasKickOffColumn) {
  if (match.status === 'cancelled' || match.status === 'unscheduled') {
    return describeUndatedMatch(match);
  }
  return joinDetails(
    !hasKickOffColumn && formatDateTime(match.start),
    !isCompact && match.venueName,
  );
}

/** Only a knockout tie has a `winnerTeamId`. */
function hasLost({ match, winnerTeamId }, side) {
  if (winnerTeamId !== null) {
    return winnerTeamId !== getTeam(match, side)?.id;
  }
  return (
    match.resultStatus === 'confirmed' &&
    getScore(match, side) < Math.max(match.homeScore, match.awayScore)
  );
}

function KickOff({ start }) {
  return (
    <Stack align="flex-end">
      <Text variant="heading">{formatTime(start)}</Text>
      <Text variant="detail" color="muted">
        {formatDate(start)}
      </Text>
    </Stack>
  );
}

/** @param {{side: 'home'|'away'}} props */
function TeamLine({ fixture, side }) {
  const { match } = fixture;
  const team = getTeam(match, side);
  const shootoutScore = match[`${side}ShootoutScore`];
  const color = team && !hasLost(fixture, side) ? 'text' : 'muted';
  return (
    <Row>
      {team ? (
        <Crest team={team} size={CREST_SIZE} />
      ) : (
        <IconTile icon="shield-outline" tone="neutral" size={CREST_SIZE} />
      )}
      <Text
        variant={color === 'text' ? 'row' : 'body'}
        color={color}
        numberOfLines={2}
        style={styles.fill}
      >
        {team?.name ?? (match.status === 'cancelled' ? 'Bye' : 'To be decided')}
      </Text>
      {match.resultStatus === 'confirmed' && (
        <Text variant="section" color={color}>
          {getScore(match, side)}
          {shootoutScore !== null && ` (${shootoutScore})`}
        </Text>
      )}
    </Row>
  );
}

/** Opens the match once both teams are known. `isCompact` leaves out the venue and the kick-off column. */
export function FixtureCard({ tournament, fixture, isCompact }) {
  const navigation = useNavigation();
  const { match } = fixture;
  const pill = getPill(fixture);
  const hasKickOffColumn =
    !isCompact && match.status === 'scheduled' && match.resultStatus === 'none';
  const openMatch = () => navigation.push('Match', { matchId: match.id });
  return (
    <Card
      isHighlighted={[match.homeTeam, match.awayTeam].some(team =>
        isOwnTeam(tournament, team),
      )}
      onPress={hasTwoTeams(match) ? openMatch : undefined}
    >
      <Stack gap="sm">
        <Row gap="md">
          <Stack fill gap="sm">
            <TeamLine fixture={fixture} side="home" />
            <TeamLine fixture={fixture} side="away" />
          </Stack>
          {hasKickOffColumn && <KickOff start={match.start} />}
        </Row>
        <Row>
          <Text variant="detail" color="muted" style={styles.fill}>
            {describeSchedule(match, isCompact, hasKickOffColumn)}
          </Text>
          {pill && <Pill {...pill} />}
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, minWidth: 0 } });
