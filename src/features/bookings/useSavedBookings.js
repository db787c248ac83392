import { useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import {
  listPageItems,
  useGetBookingQuery,
  useListBookingsInfiniteQuery,
} from '../../api';
import { isAccessError, useSavedQuery } from '../../hooks/useSavedQuery';
import {
  saveResponse,
  selectSavedResponse,
} from '../../store/offlineCacheSlice';

const GROUPS = ['upcoming', 'past', 'cancelled'];
const getListKey = group => `bookings:${group}`;

/** @param {'upcoming'|'past'|'cancelled'} group */
export const useSavedBookings = group =>
  useSavedQuery(getListKey(group), useListBookingsInfiniteQuery({ group }));

/** Saves a first `page` that another response carried, so that the list is readable offline. */
export function useSaveUpcomingBookings(page, savedAt) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (page) {
      const data = { pages: [page] };
      dispatch(saveResponse({ key: getListKey('upcoming'), data, savedAt }));
    }
  }, [dispatch, page, savedAt]);
}

/** The newest copy of a booking in the saved lists, as `{currentData, savedAt}`. */
function selectListedCopy(state, bookingId) {
  return GROUPS.map(group => selectSavedResponse(state, getListKey(group)))
    .map(saved => ({
      currentData: listPageItems(saved?.data).find(
        ({ id }) => id === bookingId,
      ),
      savedAt: saved?.savedAt,
    }))
    .filter(copy => copy.currentData)
    .sort((first, second) => second.savedAt - first.savedAt)[0];
}

/** Falls back on the saved lists, so that a booking never opened before is readable offline. */
export function useSavedBooking(bookingId) {
  const liveQuery = useGetBookingQuery({ bookingId });
  const query = useSavedQuery(`booking:${bookingId}`, liveQuery);
  const listedCopy = useSelector(
    state => selectListedCopy(state, bookingId),
    shallowEqual,
  );
  const isListedCopyNewest =
    !liveQuery.currentData && listedCopy?.savedAt > (query.savedAt ?? 0);
  return isListedCopyNewest && !isAccessError(query.error)
    ? { ...query, ...listedCopy }
    : query;
}
