import { useCallback, useEffect, useState } from 'react';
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
  const [requests] = useState([]);
  const bookingId = hold.isSuccess ? hold.data.id : undefined;
  const query = useGetBookingQuery({ bookingId }, { skip: !bookingId });

  const requestHold = useCallback(() => {
    requests.push(createBooking({ bookingRequest: { fieldId, start, end } }));
  }, [createBooking, end, fieldId, requests, start]);

  useEffect(() => {
    requestHold();
    // The response can arrive after the user has left. The API ignores the release of a
    // confirmed booking.
    return () => {
      requests
        .pop()
        .then(({ data }) => data && releaseHold({ bookingId: data.id }));
    };
  }, [releaseHold, requestHold, requests]);

  const latest = query.currentData ? query : hold;
  return {
    currentData: bookingId && latest.data,
    fulfilledTimeStamp: latest.fulfilledTimeStamp,
    error: hold.error,
    isFetching: hold.isLoading,
    refetch: requestHold,
  };
}
