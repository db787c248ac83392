import { useCallback, useEffect, useRef } from 'react';
import {
  useCreateBookingMutation,
  useGetBookingQuery,
  useReleaseHoldMutation,
} from '../../api';

/**
 * Holds the period while the component is mounted. Returns a query of the booking, whose
 * `refetch` requests the hold again.
 */
export function useCheckoutHold({ fieldId, start, end }) {
  const [createBooking, hold] = useCreateBookingMutation();
  const [releaseHold] = useReleaseHoldMutation();
  const latestRequest = useRef(null);
  const bookingId = hold.isSuccess ? hold.data.id : undefined;
  const query = useGetBookingQuery({ bookingId }, { skip: !bookingId });

  const requestHold = useCallback(() => {
    latestRequest.current = createBooking({
      bookingRequest: { fieldId, start, end },
    });
  }, [createBooking, end, fieldId, start]);

  useEffect(() => {
    requestHold();
    // The response can arrive after the user has left. The API ignores the release of a
    // confirmed booking.
    return () => {
      latestRequest.current.then(
        ({ data }) => data && releaseHold({ bookingId: data.id }),
      );
    };
  }, [releaseHold, requestHold]);

  const latest = query.currentData ? query : hold;
  return {
    currentData: bookingId && latest.data,
    fulfilledTimeStamp: latest.fulfilledTimeStamp,
    error: hold.error,
    isFetching: hold.isLoading,
    refetch: requestHold,
  };
}
