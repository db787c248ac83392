import { useDispatch } from 'react-redux';
import {
  useCancelBookingMutation,
  useGetCancellationQuoteQuery,
} from '../../../api';
import {
  AmountRow,
  Card,
  CardSkeleton,
  ConfirmSheet,
  QueryState,
  Text,
} from '../../../components';
import { showToast } from '../../../store/toastSlice';
import { formatMoney } from '../../../utils/money';
import { formatPeriod } from '../../../utils/time';

function RefundQuote({ quote }) {
  const { refundAmount, keptAmount, owedByVenueAmount, currency } = quote;
  return (
    <Card>
      <AmountRow
        label="Paid in the app"
        amount={refundAmount + keptAmount}
        currency={currency}
      />
      {keptAmount > 0 && (
        <AmountRow
          label="Deposit kept"
          amount={-keptAmount}
          currency={currency}
          color="error"
        />
      )}
      <AmountRow
        isTotal
        label="Refund"
        amount={refundAmount}
        currency={currency}
      />
      {quote.opponentRefundAmount > 0 && (
        <Text variant="detail" color="muted">
          The other team gets its{' '}
          {formatMoney(quote.opponentRefundAmount, currency)} back.
        </Text>
      )}
      {quote.teammateRefundAmount > 0 && (
        <Text variant="detail" color="muted">
          Your teammates get {formatMoney(quote.teammateRefundAmount, currency)}{' '}
          of their shares back, each to their own card.
        </Text>
      )}
      {owedByVenueAmount > 0 && (
        <AmountRow
          label="Owed to you by the venue"
          amount={owedByVenueAmount}
          currency={currency}
        />
      )}
    </Card>
  );
}

/** Shows the exact refund. The API refuses the cancellation if that amount has changed since. */
export function CancellationSheet({ booking, isVisible, onClose }) {
  const dispatch = useDispatch();
  const bookingId = booking.id;
  const query = useGetCancellationQuoteQuery(
    { bookingId },
    { skip: !isVisible },
  );
  const [cancelBooking] = useCancelBookingMutation();

  async function confirmCancellation() {
    const { refundAmount, currency } = query.currentData;
    try {
      await cancelBooking({
        bookingId,
        request: { expectedRefundAmount: refundAmount },
      }).unwrap();
    } catch (error) {
      if (error.code === 'refund_changed') {
        query.refetch();
      }
      throw error;
    }
    const refundNote = refundAmount
      ? ` ${formatMoney(refundAmount, currency)} is on its way back.`
      : '';
    dispatch(showToast(`Booking cancelled.${refundNote}`));
  }

  return (
    <ConfirmSheet
      isDestructive
      title="Cancel this booking?"
      message={`${formatPeriod(booking)} goes back on sale. Refunds return to the card that paid.`}
      confirmLabel="Yes, cancel it"
      cancelLabel="Keep booking"
      isVisible={isVisible}
      isConfirmDisabled={!query.currentData || query.isFetching}
      onConfirm={confirmCancellation}
      onClose={onClose}
    >
      <QueryState query={query} skeleton={<CardSkeleton count={1} />}>
        {quote => <RefundQuote quote={quote} />}
      </QueryState>
    </ConfirmSheet>
  );
}
