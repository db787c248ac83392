import { useNavigation } from '@react-navigation/native';
import { Card, IconTile, Row, Stack, Text } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { formatDate, formatDateTime } from '../../../utils/time';

const PAYMENT_DESCRIPTIONS = {
  full: 'Paid in full',
  deposit: 'Deposit paid',
  half: 'Half paid',
  balance: 'Balance paid',
  teammate_share: 'Share paid',
  paid_at_venue: 'Paid at the venue',
};

function getIconProps({ kind, refund }) {
  if (refund > 0) {
    return { icon: 'cash-refund', tone: 'error' };
  }
  return kind === 'paid_at_venue'
    ? { icon: 'cash', tone: 'violet' }
    : { icon: 'credit-card-outline', tone: 'info' };
}

/** Lists the non-zero amounts that add up to the line's net. */
function describeAmounts({ gross, fee, refund }, currency) {
  const describeAmount = (amount, label) =>
    amount > 0 && `${formatMoney(amount, currency)}\u00a0${label}`;
  return joinDetails(
    describeAmount(gross, 'paid'),
    describeAmount(fee, 'fee'),
    describeAmount(refund, 'refunded'),
    describeAmount(-fee, 'fee returned'),
  );
}

export function SettlementLineCard({ line, currency }) {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() =>
        navigation.navigate('OwnerBooking', { bookingId: line.bookingId })
      }
    >
      <Row gap="md" align="flex-start">
        <IconTile isRound size={36} {...getIconProps(line)} />
        <Stack fill>
          <Row align="flex-start">
            <Stack fill>
              <Text variant="row">{line.customerName}</Text>
            </Stack>
            <Text variant="row" color={line.net < 0 ? 'error' : 'text'}>
              {formatMoney(line.net, currency)}
            </Text>
          </Row>
          <Text variant="detail" color="muted">
            {joinDetails(line.fieldName, formatDateTime(line.bookingStart))}
          </Text>
          <Text variant="detail" color="muted">
            {PAYMENT_DESCRIPTIONS[line.kind]} on{' '}
            {formatDate(line.paidAt, 'd MMM')}
          </Text>
          {line.net !== line.gross && (
            <Text variant="detail">{describeAmounts(line, currency)}</Text>
          )}
        </Stack>
      </Row>
    </Card>
  );
}
