import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { useUnblockSlotsMutation } from '../../../api';
import { ActionBar, Button } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { showToast } from '../../../store/toastSlice';
import { formatCount } from '../../../utils/text';
import { groupIntoPeriods, toSlotRequest } from '../slots';

export function SelectionBar({ complexId, currency, slots, onBlock, onDone }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [unblockSlots] = useUnblockSlotsMutation();
  const blockedSlots = slots.filter(slot => slot.status === 'blocked');
  const isAllFree = slots.every(slot => slot.status === 'free');
  const hasMainAction = isAllFree || blockedSlots.length > 0;

  const [unblockSelection, isUnblocking] = useAsyncAction(async () => {
    await unblockSlots({
      complexId,
      slotSelectionRequest: { slots: blockedSlots.map(toSlotRequest) },
    }).unwrap();
    dispatch(
      showToast(`${formatCount(blockedSlots.length, 'slot')} unblocked.`),
    );
    onDone();
  });

  function openReservationForm() {
    const periods = groupIntoPeriods(slots);
    navigation.navigate('NewReservation', { complexId, currency, periods });
    onDone();
  }

  return (
    <ActionBar caption={formatCount(slots.length, 'slot')}>
      <Button
        isCompact
        requiresNetwork
        label={blockedSlots.length === slots.length ? 'Edit reason' : 'Block'}
        variant={hasMainAction ? 'secondary' : 'primary'}
        onPress={onBlock}
      />
      {isAllFree && (
        <Button
          isCompact
          requiresNetwork
          label="Add booking"
          onPress={openReservationForm}
        />
      )}
      {blockedSlots.length > 0 && (
        <Button
          isCompact
          requiresNetwork
          label="Unblock"
          isLoading={isUnblocking}
          onPress={unblockSelection}
        />
      )}
    </ActionBar>
  );
}
