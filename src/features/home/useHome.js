import { useGetHomeQuery } from '../../api';
import { useSavedQuery } from '../../hooks/useSavedQuery';
import { useSaveUpcomingBookings } from '../bookings/useSavedBookings';

/** `currentData` is the saved response until the server replies. `data` is never the saved one. */
export function useHome() {
  const query = useSavedQuery('home', useGetHomeQuery());
  useSaveUpcomingBookings(
    query.data?.upcomingBookings,
    query.fulfilledTimeStamp,
  );
  return query;
}
