import { useState } from 'react';
import { useUndoVenuePaymentMutation } from '../../../api';
import {
  AmountRow,
  Button,
  Card,
  ConfirmSheet,
  ListRow,
} from '../../../components';
import { formatMoney } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { formatDateTime } from '../../../utils/time';

function UndoButton({ payment }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const [undoPayment] = useUndoVenuePaymentMutation();
  const { id: paymentId, bookingId, amount, currency } = payment;
  return (
    <>
      <Button
        isCompact
        requiresNetwork
        variant="secondary"
        label="Undo"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        title="Undo this payment?"
        message={`The ${formatMoney(
          amount,
          currency,
        )} recorded at the venue will be removed from this booking.`}
        confirmLabel="Undo payment"
        onConfirm={() => undoPayment({ bookingId, paymentId }).unwrap()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function PaymentRow({ payment }) {
  const { amount, refundedAmount, currency } = payment;
  const isAtVenue = payment.kind === 'paid_at_venue';
  return (
    <ListRow
      icon={isAtVenue ? 'cash' : 'credit-card-check-outline'}
      tone="success"
      title={`${formatMoney(amount, currency)} ${
        isAtVenue ? 'at the venue' : 'in the app'
      }`}
      subtitle={joinDetails(
        formatDateTime(payment.approvedAt),
        refundedAmount && `${formatMoney(refundedAmount, currency)} refunded`,
      )}
      trailing={isAtVenue && <UndoButton payment={payment} />}
    />
  );
}

function getTotalProps({ status, price, fee, balance, venuePaidAmount }) {
  if (status === 'cancelled') {
    return venuePaidAmount > 0
      ? {
          label: 'You owe the customer',
          amount: venuePaidAmount,
          color: 'warning',
        }
      : null;
  }
  return balance > 0
    ? { label: 'Still due', amount: balance }
    : { label: 'Paid in full', amount: price + fee, color: 'success' };
}

export function PaymentsCard({ booking }) {
  const { currency, price, fee } = booking;
  const totalProps = getTotalProps(booking);
  return (
    <Card>
      <AmountRow label="Field price" amount={price} currency={currency} />
      {fee > 0 && (
        <AmountRow label="Management fee" amount={fee} currency={currency} />
      )}
      {booking.payments.map(payment => (
        <PaymentRow key={payment.id} payment={payment} />
      ))}
      {totalProps && <AmountRow isTotal currency={currency} {...totalProps} />}
    </Card>
  );
}
