import { useDispatch } from 'react-redux';
import {
  useCancelBookingMutation,
  useGetCancellationQuoteQuery,
} from '../../../api';
import { CardSkeleton, ConfirmSheet, QueryState } from '../../../components';
import { showToast } from '../../../store/toastSlice';
import { formatMoney } from '../../../utils/money';
import { formatPeriod } from '../../../utils/time';
import { RefundQuote } from './RefundQuote';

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
      message={`You give up ${formatPeriod(booking)}, and anyone can book it.`}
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
