import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, Row, Stack, Text } from '../../../components';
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
const AMOUNT_LABELS = {
  gross: 'Gross',
  fee: 'Fee',
  refund: 'Refund',
  net: 'Net',
};

export function SettlementLineCard({ line, currency }) {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() =>
        navigation.navigate('OwnerBooking', { bookingId: line.bookingId })
      }
    >
      <Stack>
        <Text variant="row">{line.customerName}</Text>
        <Text variant="detail" color="muted">
          {joinDetails(line.fieldName, formatDateTime(line.bookingStart))}
        </Text>
        <Text variant="detail" color="muted">
          {joinDetails(
            `${PAYMENT_DESCRIPTIONS[line.kind]} on ${formatDate(line.paidAt)}`,
            line.gross === 0 && 'refunded this month',
          )}
        </Text>
      </Stack>
      <Row wrap gap="xs">
        {Object.entries(AMOUNT_LABELS).map(([name, label]) => (
          <Stack key={name} style={styles.amount}>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text
              variant={name === 'net' ? 'row' : 'body'}
              color={name === 'refund' && line.refund > 0 ? 'error' : 'text'}
            >
              {formatMoney(line[name], currency)}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ amount: { flexGrow: 1, minWidth: '23%' } });
