import { useGetScheduleQuery } from '../../api';
import { useSavedQuery } from '../../hooks/useSavedQuery';

/**
 * The schedule of `date`, or of today if it is undefined. Today's stays readable offline.
 * `previousData` is a day to show while `date` loads.
 */
export function useScheduleQuery(complexId, date) {
  const todayQuery = useSavedQuery(
    `schedule:${complexId}`,
    useGetScheduleQuery({ complexId }),
  );
  const isToday = !date || date === todayQuery.currentData?.date;
  const dayQuery = useGetScheduleQuery({ complexId, date }, { skip: isToday });
  return isToday
    ? todayQuery
    : { ...dayQuery, previousData: dayQuery.data ?? todayQuery.currentData };
}
