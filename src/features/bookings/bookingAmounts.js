/** Excludes what the other team of a challenge got back. */
const getRefundedAmount = booking =>
  booking.payments
    .filter(payment => !payment.isOpponentHalf)
    .reduce((sum, payment) => sum + payment.refundedAmount, 0);

/** The user's latest unfinished payment. The API lists no pending payment of anyone else. */
export const findPendingPayment = booking =>
  booking.payments.filter(payment => payment.status === 'pending').pop();

/** The `{label, amount}` that matters most in the booking's current state. */
export function getKeyAmount(booking) {
  if (booking.status === 'cancelled') {
    const refundedAmount = getRefundedAmount(booking);
    return refundedAmount || !booking.paidAmount
      ? { label: 'Refunded', amount: refundedAmount }
      : { label: 'Paid', amount: booking.paidAmount };
  }
  const pendingPayment = findPendingPayment(booking);
  if (booking.status === 'pending_payment' && pendingPayment) {
    return { label: 'Due now', amount: pendingPayment.amount };
  }
  return booking.balance > 0
    ? { label: 'Left to pay', amount: booking.balance }
    : { label: 'Paid in full', amount: booking.total };
}

/** The `{label, kind}` of the payment that the user can start now, or null. */
export function getPaymentAction(booking) {
  if (booking.canPayBalance) {
    const label = booking.paidAmount > 0 ? 'Pay the rest' : 'Pay now';
    return { label, kind: 'balance' };
  }
  const pendingPayment = findPendingPayment(booking);
  return isCheckoutHold(booking) && pendingPayment
    ? { label: 'Resume payment', kind: pendingPayment.kind }
    : null;
}

export const isCheckoutHold = ({ source, status }) =>
  source === 'checkout' && ['held', 'pending_payment'].includes(status);

/** False for an unconfirmed challenge, whose remainder is not one user's to pay. */
export const hasBalance = ({ source, status }) =>
  source === 'challenge'
    ? ['confirmed', 'completed'].includes(status)
    : status !== 'cancelled';
