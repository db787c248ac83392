import { useDispatch } from 'react-redux';
import {
  useDeleteAccountMutation,
  useRequestDeletionCodeMutation,
} from '../../../api';
import { Screen, ScreenHeader, SubmitButton } from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { useSocket } from '../../../services/socket/socketHooks';
import { endSession } from '../../../store/sessionSlice';
import { showToast } from '../../../store/toastSlice';
import { useAccount } from '../../account/useAccount';
import { EmailCodeForm } from '../../auth/components/EmailCodeForm';

export function DeletionCodeScreen() {
  const dispatch = useDispatch();
  const socket = useSocket();
  const { email } = useAccount();
  const [deleteAccount] = useDeleteAccountMutation();
  const [requestDeletionCode] = useRequestDeletionCodeMutation();
  const form = useApiForm({
    defaultValues: { code: '' },
    onSubmit: async accountDeletionRequest => {
      // The socket's revocation would end the session, and abort this request, before its reply.
      socket.disconnect();
      const { error } = await deleteAccount({ accountDeletionRequest });
      if (error) {
        socket.connect();
        throw error;
      }
      await dispatch(endSession());
      dispatch(showToast('Your account is deleted.'));
    },
  });
  return (
    <Screen>
      <ScreenHeader title="Delete my account" />
      <EmailCodeForm
        form={form}
        email={email}
        onRequestCode={() => requestDeletionCode().unwrap()}
      >
        <SubmitButton
          form={form}
          label="Delete my account for good"
          variant="danger"
        />
      </EmailCodeForm>
    </Screen>
  );
}
