import { useState } from 'react';
import { getErrorMessage } from '../api';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Notice } from './Notice';
import { Text } from './Text';

/** Closes once `onConfirm` resolves, and shows its error otherwise. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  isVisible,
  isDestructive,
  isConfirmDisabled,
  requiresNetwork = true,
  onConfirm,
  onClose,
  children,
}) {
  const [errorMessage, setErrorMessage] = useState(null);
  const [confirm, isPending] = useAsyncAction(
    async () => {
      setErrorMessage(null);
      await onConfirm();
      onClose();
    },
    error => setErrorMessage(getErrorMessage(error)),
  );
  return (
    <BottomSheet
      title={title}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={() => setErrorMessage(null)}
      footer={
        <>
          <Notice message={errorMessage} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isPending}
            isDisabled={isConfirmDisabled}
            requiresNetwork={requiresNetwork}
            onPress={confirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onClose} />
        </>
      }
    >
      {message && <Text color="muted">{message}</Text>}
      {children}
    </BottomSheet>
  );
}
