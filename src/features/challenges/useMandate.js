import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';
import {
  api,
  useCreateChallengeMandateMutation,
  useRefreshChallengeMandateMutation,
} from '../../api';

/**
 * Opens the processor's page for a challenge's mandate. `refreshMandate` has the API ask the
 * processor for the outcome, which becomes `status`.
 */
export function useMandate(challengeId) {
  const dispatch = useDispatch();
  const [createMandate, creation] = useCreateChallengeMandateMutation();
  const [requestRefresh, refresh] = useRefreshChallengeMandateMutation();
  const openMandate = useCallback(
    () => createMandate({ challengeId }),
    [challengeId, createMandate],
  );
  const refreshMandate = useCallback(
    () => requestRefresh({ challengeId }),
    [challengeId, requestRefresh],
  );

  useEffect(() => {
    openMandate();
    return () => {
      // The user may have authorised the charge just before closing the page.
      refreshMandate().then(() =>
        dispatch(api.util.invalidateTags(['challenges'])),
      );
    };
  }, [dispatch, openMandate, refreshMandate]);

  return {
    query: {
      currentData: creation.data,
      error: creation.error,
      isFetching: creation.isLoading,
      refetch: openMandate,
    },
    status: refresh.data?.status,
    refreshMandate,
  };
}
