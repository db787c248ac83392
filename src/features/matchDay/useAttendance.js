import { useGetAttendanceQuery } from '../../api';
import { useSavedQuery } from '../../hooks/useSavedQuery';

/** The user's reply and their side's counts, also offline. Undefined until loaded. */
export const useAttendance = matchId =>
  useSavedQuery(`attendance:${matchId}`, useGetAttendanceQuery({ matchId }))
    .currentData;
