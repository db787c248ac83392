import { useDispatch } from 'react-redux';
import { useBlockPlayerMutation } from '../../../api';
import { ConfirmSheet } from '../../../components';
import { showToast } from '../../../store/toastSlice';

export function BlockPlayerSheet({ player, isVisible, onClose }) {
  const dispatch = useDispatch();
  const [blockPlayer] = useBlockPlayerMutation();

  async function confirmBlock() {
    await blockPlayer({ userId: player.id }).unwrap();
    dispatch(showToast(`${player.nickname} is blocked.`));
  }

  return (
    <ConfirmSheet
      isDestructive
      isVisible={isVisible}
      title={`Block ${player.nickname}?`}
      message="You won't see their messages, and they can't invite you or ask to join your teams. They aren't told. You can undo this in Settings."
      confirmLabel="Block"
      onConfirm={confirmBlock}
      onClose={onClose}
    />
  );
}
