import { useSelector } from 'react-redux';
import { useListOwnerComplexesQuery } from '../../api';
import { useSavedQuery } from '../../hooks/useSavedQuery';
import { selectComplexId } from '../../store/settingsSlice';

export const useComplexesQuery = () =>
  useSavedQuery('ownerComplexes', useListOwnerComplexesQuery());

/** `complex` is the one that the owner last chose, or their first. */
export function useSelectedComplex() {
  const query = useComplexesQuery();
  const complexId = useSelector(selectComplexId);
  const complexes = query.currentData?.items ?? [];
  const complex = complexes.find(({ id }) => id === complexId) ?? complexes[0];
  return { query, complexes, complex };
}
