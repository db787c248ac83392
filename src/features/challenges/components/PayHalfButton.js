import { usePayChallengeHalfMutation } from '../../../api';
import { Button } from '../../../components';
import { useOpenPayment } from '../../checkout/usePayment';

export function PayHalfButton({ challenge, isCompact }) {
  const [payHalf] = usePayChallengeHalfMutation();
  const [openPayment, isPending] = useOpenPayment(() =>
    payHalf({ challengeId: challenge.id }).unwrap(),
  );
  return (
    <Button
      requiresNetwork
      label="Pay now"
      isCompact={isCompact}
      isLoading={isPending}
      onPress={openPayment}
    />
  );
}
