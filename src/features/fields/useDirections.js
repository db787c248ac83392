import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that opens the phone's maps app with a route to `location`. */
export function useDirections(location) {
  const { links } = useServices();
  const [openDirections] = useAsyncAction(() => links.openDirections(location));
  return openDirections;
}
