import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { api } from '../../api';

/**
 * Wraps the hook of a mutation that returns a complex. The response goes into the cached list at
 * once, so that the next edit does not start from stale data while the list is refetched.
 */
export function useComplexMutation(useMutation) {
  const dispatch = useDispatch();
  const [mutate] = useMutation();
  return useCallback(
    async request => {
      const complex = await mutate(request).unwrap();
      dispatch(
        api.util.updateQueryData(
          'listOwnerComplexes',
          undefined,
          ({ items }) => {
            const index = items.findIndex(({ id }) => id === complex.id);
            items[index === -1 ? items.length : index] = complex;
          },
        ),
      );
      return complex;
    },
    [dispatch, mutate],
  );
}
