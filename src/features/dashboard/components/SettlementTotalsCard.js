import { AmountRow, Card, Stack, Text } from '../../../components';
import { formatMoney } from '../../../utils/money';

export function SettlementTotalsCard({ totals, currency }) {
  // Negating zero gives -0, which would be formatted with a minus sign.
  const negateAmount = amount => 0 - amount;
  return (
    <Card>
      <Stack gap="sm">
        <AmountRow
          label="Gross payments"
          amount={totals.gross}
          currency={currency}
        />
        <AmountRow
          label="Management fees"
          amount={negateAmount(totals.fee)}
          currency={currency}
        />
        <AmountRow
          label="Refunds"
          amount={negateAmount(totals.refund)}
          currency={currency}
        />
        <AmountRow
          isTotal
          label="Net revenue"
          amount={totals.net}
          currency={currency}
        />
        <Text variant="detail" color="muted">
          {formatMoney(totals.onlineNet, currency)} through your payout account
          and {formatMoney(totals.venueNet, currency)} at the venue. A refund
          counts in the month it was made.
        </Text>
      </Stack>
    </Card>
  );
}
