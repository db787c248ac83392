import { AmountRow, Card, Stack, Text } from '../../../components';
import { formatMoney } from '../../../utils/money';

// Negating zero gives -0, which would be formatted with a minus sign.
const negateAmount = amount => 0 - amount;

export function SettlementTotalsCard({ totals, currency, children }) {
  const renderAmount = (label, amount) => (
    <AmountRow label={label} amount={amount} currency={currency} />
  );
  return (
    <Card>
      <Stack accessible>
        <Text variant="caption" color="muted">
          Net revenue
        </Text>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(totals.net, currency)}
        </Text>
        <Text variant="detail" color="muted">
          {formatMoney(totals.onlineNet, currency)} to your payout account and{' '}
          {formatMoney(totals.venueNet, currency)} at the venue
        </Text>
      </Stack>
      <Stack gap="sm">
        {renderAmount('Payments', totals.gross)}
        {renderAmount('Management fees', negateAmount(totals.fee))}
        {renderAmount('Refunds made', negateAmount(totals.refund))}
      </Stack>
      {children}
    </Card>
  );
}
