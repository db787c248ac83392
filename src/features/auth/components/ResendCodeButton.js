import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCountdown } from '../../../hooks/useCountdown';
import { showToast } from '../../../store/toastSlice';

const RESEND_DELAY_SECONDS = 30;

export function ResendCodeButton({ onRequestCode, onResent }) {
  const dispatch = useDispatch();
  const [sentAt, setSentAt] = useState(Date.now);
  const secondsLeft = useCountdown(RESEND_DELAY_SECONDS, sentAt);
  const [resendCode, isPending] = useAsyncAction(async () => {
    await onRequestCode();
    setSentAt(Date.now());
    onResent();
    dispatch(showToast('We sent you a new code.'));
  });
  return (
    <Button
      label={`Send a new code${secondsLeft > 0 ? ` in ${secondsLeft} s` : ''}`}
      variant="secondary"
      isDisabled={secondsLeft > 0}
      isLoading={isPending}
      onPress={resendCode}
    />
  );
}
