import { useDispatch } from 'react-redux';
import { useBlockSlotsMutation } from '../../../api';
import {
  BottomSheet,
  Button,
  ListRow,
  Notice,
  Stack,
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
      <Notice message="A booked slot can't be blocked. Open the booking to move it, or to cancel it with a full refund." />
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
  const countText = formatCount(slots.length, 'slot');
  const form = useApiForm({
    defaultValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      await blockSlots({
        complexId,
        blockRequest: { slots: slots.map(toSlotRequest), reason },
      }).unwrap();
      dispatch(showToast(`${countText} blocked.`));
      form.reset();
      onClose();
      onBlocked();
    },
  });
  return (
    <BottomSheet
      title="Block slots"
      isVisible={isVisible}
      onClose={onClose}
      onHidden={() => form.clearErrors()}
      footer={
        bookedSlots.length === 0 && (
          <>
            <Notice message={form.formError} />
            <Button
              requiresNetwork
              label={slots.length > 0 ? `Block ${countText}` : 'Block'}
              isLoading={form.isSubmitting}
              onPress={form.submitForm}
            />
          </>
        )
      }
    >
      {bookedSlots.length > 0 ? (
        <BlockingBookings slots={bookedSlots} onOpenBooking={onOpenBooking} />
      ) : (
        <>
          {slots.some(slot => slot.status === 'held') && (
            <Notice
              tone="warning"
              message="A player is holding one of these slots. Blocking cancels the hold, refunds anything paid and tells them."
            />
          )}
          <ReasonField form={form} />
        </>
      )}
    </BottomSheet>
  );
}
