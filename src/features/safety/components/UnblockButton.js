import { useDispatch } from 'react-redux';
import { useUnblockPlayerMutation } from '../../../api';
import { Button } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { showToast } from '../../../store/toastSlice';

export function UnblockButton({ player }) {
  const dispatch = useDispatch();
  const [unblockPlayer] = useUnblockPlayerMutation();
  const [removeBlock, isPending] = useAsyncAction(async () => {
    await unblockPlayer({ userId: player.id }).unwrap();
    dispatch(showToast(`${player.nickname} is no longer blocked.`));
  });
  return (
    <Button
      isCompact
      requiresNetwork
      variant="secondary"
      label="Unblock"
      aria-label={`Unblock ${player.nickname}`}
      isLoading={isPending}
      onPress={removeBlock}
    />
  );
}
