import { PAYMENT_KIND_LABELS } from '../bookings/bookingLabels';

/** A captain owes their half only, whatever the booking's balance. */
const listHalfRows = (booking, payment) => [
  { label: "Other team's half", amount: payment.amount - booking.total },
  { label: PAYMENT_KIND_LABELS.half, amount: payment.amount, isTotal: true },
  { label: 'Refunded', amount: payment.refundedAmount },
];

function listBalanceRows(booking, payment) {
  const otherPaidAmount =
    booking.paidAmount - (payment.amount - payment.refundedAmount);
  // The balance is not the debt of a player who paid a share.
  const balanceLabel =
    payment.kind === 'teammate_share' ? 'Left on the booking' : 'Left to pay';
  const waivedAmount =
    booking.status === 'cancelled' ? booking.total - booking.paidAmount : 0;
  return [
    { label: 'Other payments', amount: -otherPaidAmount },
    {
      label: PAYMENT_KIND_LABELS[payment.kind],
      amount: -payment.amount,
      color: 'success',
    },
    { label: 'Refunded', amount: payment.refundedAmount, isSigned: true },
    { label: 'Cancelled, not owed', amount: -waivedAmount },
    { label: balanceLabel, amount: booking.balance, isTotal: true },
  ];
}

/** Props of the receipt's AmountRows. */
export function listReceiptRows(booking, payment) {
  const listRows = payment.kind === 'half' ? listHalfRows : listBalanceRows;
  return [
    { label: 'Field price', amount: booking.price },
    { label: 'Management fee', amount: booking.fee },
    ...listRows(booking, payment),
  ].filter(row => row.amount !== 0 || row.isTotal);
}
