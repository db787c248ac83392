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

export function PaymentsCard({ booking }) {
  const { currency, fee, venuePaidAmount } = booking;
  const isCancelled = booking.status === 'cancelled';
  const renderAmount = (label, amount, props) => (
    <AmountRow label={label} amount={amount} currency={currency} {...props} />
  );
  return (
    <Card>
      {renderAmount('Field price', booking.price)}
      {fee > 0 && renderAmount('Management fee', fee)}
      {booking.payments.map(payment => (
        <PaymentRow key={payment.id} payment={payment} />
      ))}
      {isCancelled
        ? venuePaidAmount > 0 &&
          renderAmount('You owe the customer', venuePaidAmount, {
            isTotal: true,
            color: 'warning',
          })
        : renderAmount('Still due', booking.balance, { isTotal: true })}
    </Card>
  );
}
