import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, IconTile, Pill, Row, Stack, Text } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { formatDateTime } from '../../../utils/time';
import { hasTwoTeams } from '../../matches/matchLabels';
import { Crest } from '../../teams/components/Crest';
import { isOwnTeam } from '../tournamentLabels';

const CREST_SIZE = 26;
const STATUS_PILLS = {
  reported: { label: 'Reported', tone: 'info' },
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

function describeSchedule(match, isCompact) {
  if (match.status === 'cancelled' || match.status === 'unscheduled') {
    const isOver =
      match.status === 'cancelled' || match.resultStatus === 'confirmed';
    return isOver ? 'Not played' : 'Date to be set';
  }
  return joinDetails(
    formatDateTime(match.start),
    !isCompact && match.venueName,
  );
}

/** @param {{side: 'home'|'away'}} props */
function TeamLine({ fixture, side }) {
  const { match, winnerTeamId } = fixture;
  const team = match[`${side}Team`];
  const shootoutScore = match[`${side}ShootoutScore`];
  const isOut = winnerTeamId !== null && winnerTeamId !== team?.id;
  const color = team && !isOut ? 'text' : 'muted';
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
          {match[`${side}Score`]}
          {shootoutScore !== null && ` (${shootoutScore})`}
        </Text>
      )}
    </Row>
  );
}

/** Opens the match once both teams are known. `isCompact` leaves out the venue. */
export function FixtureCard({ tournament, fixture, isCompact }) {
  const navigation = useNavigation();
  const { match } = fixture;
  const pill = getPill(fixture);
  const openMatch = () => navigation.push('Match', { matchId: match.id });
  return (
    <Card
      isHighlighted={[match.homeTeam, match.awayTeam].some(team =>
        isOwnTeam(tournament, team),
      )}
      onPress={hasTwoTeams(match) ? openMatch : undefined}
    >
      <Stack gap="sm">
        <TeamLine fixture={fixture} side="home" />
        <TeamLine fixture={fixture} side="away" />
        <Row>
          <Text variant="detail" color="muted" style={styles.fill}>
            {describeSchedule(match, isCompact)}
          </Text>
          {pill && <Pill {...pill} />}
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, minWidth: 0 } });
