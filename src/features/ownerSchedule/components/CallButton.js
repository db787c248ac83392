import { IconButton } from '../../../components';
import { usePhoneCall } from '../../../hooks/usePhoneCall';

export function CallButton({ customer: { name, phone } }) {
  const callCustomer = usePhoneCall(phone);
  return phone ? (
    <IconButton icon="phone" label={`Call ${name}`} onPress={callCustomer} />
  ) : null;
}
