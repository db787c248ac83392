import { Button } from '../../../components';
import { usePayBooking } from '../../checkout/usePayment';

export function PayButton({ bookingId, kind, ...buttonProps }) {
  const [payBooking, isPaying] = usePayBooking(bookingId);
  return (
    <Button
      requiresNetwork
      isLoading={isPaying}
      onPress={() => payBooking(kind)}
      {...buttonProps}
    />
  );
}
