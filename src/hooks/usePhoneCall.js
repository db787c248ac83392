import { useServices } from '../services/ServicesContext';
import { useAsyncAction } from './useAsyncAction';

/** Returns a function that opens the phone's dialler with `phoneNumber`, as a person typed it. */
export function usePhoneCall(phoneNumber) {
  const { links } = useServices();
  const [startCall] = useAsyncAction(() =>
    links.openUrl(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),
  );
  return startCall;
}
