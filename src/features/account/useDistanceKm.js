import { useSelector } from 'react-redux';
import { selectPosition } from '../../store/sessionSlice';
import { computeDistanceKm } from '../../utils/geography';
import { useAccount } from './useAccount';

/** The distance to `location` from the device or, as in field search, from the region's centre. */
export function useDistanceKm(location) {
  const position = useSelector(selectPosition);
  const { region } = useAccount();
  return computeDistanceKm(position ?? region.centre, location);
}
