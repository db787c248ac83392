import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useBlockSlotsMutation } from '../../../api';
import {
  BottomSheet,
  ListRow,
  Notice,
  Stack,
  SubmitButton,
} from '../../../components';
import { useApiForm } from '../../../hooks/useApiForm';
import { showToast } from '../../../store/toastSlice';
import { formatCount, joinDetails } from '../../../utils/text';
import { formatTime } from '../../../utils/time';
import { toSlotRequest } from '../slots';
import { ReasonField } from './ReasonField';

/** Returns the first selected slot of each booking. */
const listBookedSlots = slots =>
  slots.filter(
    (slot, index) =>
      slot.booking && slot.booking.id !== slots[index - 1]?.booking?.id,
  );

function BlockingBookings({ slots, onOpenBooking }) {
  return (
    <Stack gap="sm">
      <Notice
        tone="warning"
        message="A booked slot can't be blocked. Open the booking to move it, or to cancel it with a full refund."
      />
      {slots.map(({ key, booking, fieldName, start }) => (
        <ListRow
          key={key}
          icon="calendar-remove-outline"
          title={booking.customerName}
          subtitle={joinDetails(fieldName, formatTime(start), 'Move or cancel')}
          onPress={() => onOpenBooking(booking.id)}
        />
      ))}
    </Stack>
  );
}

/** Booked slots are left out of the block, and listed so that they can be cancelled first. */
export function BlockSheet({
  complexId,
  slots,
  isVisible,
  onOpenBooking,
  onBlocked,
  onClose,
}) {
  const dispatch = useDispatch();
  const [blockSlots] = useBlockSlotsMutation();
  const bookedSlots = listBookedSlots(slots);
  const blockableSlots = slots.filter(slot => !slot.booking);
  const currentReason = slots.find(slot => slot.blockReason)?.blockReason ?? '';
  const countText = formatCount(
    blockableSlots.length,
    bookedSlots.length > 0 ? 'other slot' : 'slot',
  );
  const isEditing =
    slots.length > 0 && slots.every(slot => slot.status === 'blocked');
  const form = useApiForm({
    defaultValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      await blockSlots({
        complexId,
        blockRequest: { slots: blockableSlots.map(toSlotRequest), reason },
      }).unwrap();
      dispatch(
        showToast(isEditing ? 'Reason saved.' : `${countText} blocked.`),
      );
      form.reset({ reason: '' });
      onClose();
      onBlocked();
    },
  });
  const { reset } = form;
  useEffect(() => reset({ reason: currentReason }), [currentReason, reset]);

  return (
    <BottomSheet
      title={isEditing ? 'Edit reason' : 'Block slots'}
      isVisible={isVisible}
      onClose={onClose}
      onHidden={() => form.clearErrors()}
      footer={
        blockableSlots.length > 0 && (
          <>
            <Notice message={form.formError} />
            <SubmitButton
              form={form}
              label={isEditing ? 'Save reason' : `Block ${countText}`}
            />
          </>
        )
      }
    >
      {bookedSlots.length > 0 && (
        <BlockingBookings slots={bookedSlots} onOpenBooking={onOpenBooking} />
      )}
      {slots.some(slot => slot.status === 'held') && (
        <Notice
          tone="warning"
          message="A player is holding one of these slots. Blocking cancels the hold, refunds anything paid and tells them."
        />
      )}
      {blockableSlots.length > 0 && <ReasonField form={form} />}
    </BottomSheet>
  );
}
