import { useState } from 'react';
import { useDiscardGuestRequestMutation } from '../../../api';
import { Button, ConfirmSheet } from '../../../components';

/** Withdraws, declines or removes the request of `userId`, after `confirmation` (ConfirmSheet's texts). */
export function DiscardRequestButton({
  vacancyId,
  userId,
  confirmation,
  ...buttonProps
}) {
  const [isConfirming, setIsConfirming] = useState(false);
  const [discardGuestRequest] = useDiscardGuestRequestMutation();
  return (
    <>
      <Button
        requiresNetwork
        variant="secondary"
        onPress={() => setIsConfirming(true)}
        {...buttonProps}
      />
      <ConfirmSheet
        isDestructive
        isVisible={isConfirming}
        onConfirm={() => discardGuestRequest({ vacancyId, userId }).unwrap()}
        onClose={() => setIsConfirming(false)}
        {...confirmation}
      />
    </>
  );
}
