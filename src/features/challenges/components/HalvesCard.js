import { StyleSheet } from 'react-native';
import { Card, IconTile, Pill, Row, Stack, Text } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { formatCountdown } from '../../../utils/time';
import { Crest } from '../../teams/components/Crest';
import { HALF_STATUS_PILLS } from '../challengeLabels';

const CREST_SIZE = 36;

/** Without a `team`, it is the half of the opponent that has yet to accept. */
function HalfRow({ team, half, currency }) {
  return (
    <Row accessible gap="md">
      {team ? (
        <Crest team={team} size={CREST_SIZE} />
      ) : (
        <IconTile isRound icon="help" tone="neutral" size={CREST_SIZE} />
      )}
      <Stack fill gap="xs">
        <Text variant="row">{team?.name ?? 'The team that accepts'}</Text>
        <Row wrap gap="xs">
          <Pill {...HALF_STATUS_PILLS[half.status]} />
          <Text variant="section" style={styles.amount}>
            {formatMoney(half.amount, currency)}
          </Text>
        </Row>
      </Stack>
    </Row>
  );
}

/** Each team's half with its state, and the time left. */
export function HalvesCard({ challenge, secondsLeft }) {
  const { team, opponentTeam, currency } = challenge;
  const isOpen = challenge.status === 'open';
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="caption" color="accent">
          Split 50/50
        </Text>
        {secondsLeft !== null && (
          <Pill
            icon="timer-outline"
            tone={isOpen ? 'accent' : 'warning'}
            label={`${formatCountdown(secondsLeft)} ${isOpen ? 'left to accept' : 'left to pay'}`}
          />
        )}
      </Row>
      <HalfRow team={team} half={challenge.posterHalf} currency={currency} />
      <HalfRow
        team={opponentTeam}
        half={challenge.opponentHalf}
        currency={currency}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ amount: { marginLeft: 'auto' } });
