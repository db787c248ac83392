import { Card, Pill, Row, Stack, Text } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { formatCountdown } from '../../../utils/time';
import { HALF_STATUS_PILLS } from '../challengeLabels';

function HalfRow({ name, half, currency }) {
  return (
    <Row accessible>
      <Stack fill gap="xs" align="flex-start">
        <Text variant="row">{name}</Text>
        <Pill {...HALF_STATUS_PILLS[half.status]} />
      </Stack>
      <Text variant="section">{formatMoney(half.amount, currency)}</Text>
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
      <HalfRow
        name={team.name}
        half={challenge.posterHalf}
        currency={currency}
      />
      <HalfRow
        name={opponentTeam?.name ?? 'The team that accepts'}
        half={challenge.opponentHalf}
        currency={currency}
      />
    </Card>
  );
}
