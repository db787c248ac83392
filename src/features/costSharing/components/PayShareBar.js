import { useCreateSharePaymentMutation } from '../../../api';
import { ActionBar, Button } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { useOpenPayment } from '../../checkout/usePayment';

/** Renders nothing unless the app can charge part of the user's share. */
export function PayShareBar({ matchId, split }) {
  const [createSharePayment] = useCreateSharePaymentMutation();
  const [payShare, isPaying] = useOpenPayment(() =>
    createSharePayment({ matchId }).unwrap(),
  );
  const amount = split.ownShare?.payableAmount;
  if (!amount) {
    return null;
  }
  return (
    <ActionBar caption="Due now" value={formatMoney(amount, split.currency)}>
      <Button
        requiresNetwork
        icon="lock"
        label={split.isBooker ? 'Pay now' : 'Pay my share'}
        isLoading={isPaying}
        onPress={payShare}
      />
    </ActionBar>
  );
}
