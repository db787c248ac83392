import { useState } from 'react';
import { useSetFieldActivationMutation } from '../../../api';
import { Button, ConfirmSheet } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useComplexMutation } from '../useComplexMutation';

export function FieldActivationButton({ field }) {
  const setFieldActivation = useComplexMutation(useSetFieldActivationMutation);
  const [isConfirming, setIsConfirming] = useState(false);
  const setActivation = isActive =>
    setFieldActivation({
      fieldId: field.id,
      fieldActivationRequest: { isActive },
    });
  const [reactivateField, isReactivating] = useAsyncAction(() =>
    setActivation(true),
  );
  return (
    <>
      {field.isActive ? (
        <Button
          requiresNetwork
          variant="danger"
          label="Deactivate field"
          onPress={() => setIsConfirming(true)}
        />
      ) : (
        <Button
          requiresNetwork
          variant="secondary"
          label="Reactivate field"
          isLoading={isReactivating}
          onPress={reactivateField}
        />
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={`Deactivate ${field.name}?`}
        message="It takes no new bookings until you reactivate it. Existing bookings stay, and nobody is refunded."
        confirmLabel="Deactivate"
        onConfirm={() => setActivation(false)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
