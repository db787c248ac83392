import { IconButton } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';

export function CallButton({ customer: { name, phone } }) {
  const { links } = useServices();
  const [callCustomer] = useAsyncAction(() =>
    links.openUrl(`tel:${phone.replace(/[^\d+]/g, '')}`),
  );
  return phone ? (
    <IconButton icon="phone" label={`Call ${name}`} onPress={callCustomer} />
  ) : null;
}
