import { useGetBookingMatchQuery } from '../../api';

const HOLD_STATUSES = ['held', 'pending_payment'];

/** The match of `booking`, also once cancelled. Nullish while loading or if it never had one. */
export function useBookingMatch(booking) {
  const { currentData } = useGetBookingMatchQuery(
    { bookingId: booking.id },
    { skip: HOLD_STATUSES.includes(booking.status) },
  );
  return currentData?.match;
}
