import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Card, ListRow, Stack, Text } from '../../../components';
import { spacing } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { formatDate, formatDateTime } from '../../../utils/time';
import { useAccount } from '../../account/useAccount';
import { PAYMENT_KIND_LABELS } from '../bookingLabels';

function Amount({ amount, currency, color }) {
  return (
    <Text variant="row" color={color}>
      {formatMoney(amount, currency)}
    </Text>
  );
}

function ApprovedPaymentRow({ payment }) {
  const navigation = useNavigation();
  const hasReceipt = payment.payerId === useAccount().id;
  const openReceipt = () =>
    navigation.navigate('Receipt', {
      bookingId: payment.bookingId,
      paymentId: payment.id,
    });
  return (
    <ListRow
      icon={hasReceipt ? 'receipt-text-outline' : 'check'}
      tone="success"
      title={
        payment.isOpponentHalf
          ? "Other team's half"
          : PAYMENT_KIND_LABELS[payment.kind]
      }
      subtitle={joinDetails(
        formatDate(payment.approvedAt),
        hasReceipt && 'View receipt',
      )}
      trailing={<Amount amount={payment.amount} currency={payment.currency} />}
      onPress={hasReceipt ? openReceipt : undefined}
    />
  );
}

function DeclinedPaymentRow({ payment }) {
  return (
    <ListRow
      icon="credit-card-off-outline"
      tone="neutral"
      title="Declined, not charged"
      subtitle={formatDateTime(payment.createdAt)}
      trailing={
        <Amount
          amount={payment.amount}
          currency={payment.currency}
          color="muted"
        />
      }
    />
  );
}

function RefundRow({ refund, currency }) {
  return (
    <ListRow
      icon="cash-refund"
      tone="info"
      title={refund.isCompleted ? 'Refunded' : 'Refund on its way'}
      subtitle={joinDetails(
        formatDate(refund.createdAt),
        'To the card that paid',
      )}
      trailing={<Amount amount={-refund.amount} currency={currency} />}
    />
  );
}

/** The finished payments of a booking, each followed by its refunds. */
export function PaymentHistory({ booking }) {
  const payments = booking.payments.filter(
    ({ status }) => status !== 'pending',
  );
  if (payments.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Stack>
        <Text variant="caption" color="muted" role="heading">
          Payments
        </Text>
        {payments.map(payment => (
          <Fragment key={payment.id}>
            {payment.approvedAt ? (
              <ApprovedPaymentRow payment={payment} />
            ) : (
              <DeclinedPaymentRow payment={payment} />
            )}
            {payment.refunds.map(refund => (
              <RefundRow
                key={refund.id}
                refund={refund}
                currency={payment.currency}
              />
            ))}
          </Fragment>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.xs } });
