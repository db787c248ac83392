import { useDispatch } from 'react-redux';
import { api, useGetHomeQuery } from '../../api';
import { useSavedQuery } from '../../hooks/useSavedQuery';
import { useSocketEvent } from '../../services/socket/socketHooks';
import { useSaveUpcomingBookings } from '../bookings/useSavedBookings';
import { useUnreadCounts } from './useUnreadCounts';

/** `currentData` is the saved response until the server replies. `data` is never the saved one. */
export function useHome() {
  const dispatch = useDispatch();
  const query = useSavedQuery('home', useGetHomeQuery());
  const counts = useUnreadCounts();
  useSaveUpcomingBookings(
    query.data?.upcomingBookings,
    query.fulfilledTimeStamp,
  );
  // Any other notification can announce a new item in a section, such as a match to rate.
  useSocketEvent('notification.created', ({ kind }) => {
    if (kind !== 'chat') {
      dispatch(api.util.invalidateTags(['home']));
    }
  });

  return {
    ...query,
    currentData: query.currentData && { ...query.currentData, ...counts.data },
    refetch: () => {
      counts.refetch();
      return query.refetch();
    },
  };
}
