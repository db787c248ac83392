import { useUpdateAccountMutation } from '../../../api';
import { BottomSheet, Button, Notice } from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { useAccount } from '../useAccount';
import { NicknameField } from './NicknameField';

export function NicknameSheet({ isVisible, onClose }) {
  const { nickname } = useAccount();
  const [updateAccount] = useUpdateAccountMutation();
  const form = useApiForm({
    defaultValues: { nickname },
    onSubmit: async accountUpdateRequest => {
      await updateAccount({ accountUpdateRequest }).unwrap();
      onClose();
    },
  });
  return (
    <BottomSheet
      title="Edit nickname"
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <>
          <Notice message={form.formError} />
          <Button
            label="Save"
            isLoading={form.isSubmitting}
            requiresNetwork
            onPress={form.submitForm}
          />
        </>
      }
    >
      <NicknameField form={form} onSubmitEditing={form.submitForm} />
    </BottomSheet>
  );
}
