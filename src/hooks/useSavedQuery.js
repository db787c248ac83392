import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { saveResponse, selectSavedResponse } from '../store/offlineCacheSlice';

/** The server no longer lets this user see the resource, so a saved copy must not be shown. */
export const isAccessError = error => [403, 404].includes(error?.status);

/**
 * Persists the result of `query` under `key`, and returns it until a newer one arrives. Adds
 * `savedAt` to the query result.
 */
export function useSavedQuery(key, query) {
  const dispatch = useDispatch();
  const saved = useSelector(state => selectSavedResponse(state, key));
  const { currentData: data, fulfilledTimeStamp: savedAt } = query;

  useEffect(() => {
    if (data) {
      dispatch(saveResponse({ key, data, savedAt }));
    }
  }, [data, dispatch, key, savedAt]);

  return {
    ...query,
    currentData: isAccessError(query.error) ? undefined : (data ?? saved?.data),
    savedAt: saved?.savedAt,
  };
}
