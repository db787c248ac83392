import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSheetSelection } from '../../hooks/useSheetSelection';
import { areOverlapping } from '../fields/slots';

const findOverlapping = (periods, slot) =>
  periods?.find(period => areOverlapping(period, slot));

/**
 * What a held or booked slot is to the user, according to the field's `userState`.
 *
 * @returns {'ownHold'|'ownBooking'|'alert'|undefined}
 */
export function getSlotRelation(slot, userState) {
  if (!['held', 'booked'].includes(slot.status)) {
    return undefined;
  }
  const booking = findOverlapping(userState?.bookings, slot);
  if (booking) {
    return booking.isCheckoutHold ? 'ownHold' : 'ownBooking';
  }
  return findOverlapping(userState?.alerts, slot) && 'alert';
}

/**
 * `openSlot` opens the user's own hold or booking, and the alert sheet for anyone else's.
 * `alertSheet` holds the props of that SlotAlertSheet.
 */
export function useTakenSlots(fieldId, userState) {
  const navigation = useNavigation();
  const { item, isVisible, open, close } = useSheetSelection();

  const openSlot = useCallback(
    slot => {
      const booking = findOverlapping(userState?.bookings, slot);
      if (!booking) {
        const alert = findOverlapping(userState?.alerts, slot);
        open({ slot, alert });
      } else if (booking.isCheckoutHold) {
        const { start, end } = booking;
        navigation.navigate('Checkout', { fieldId, start, end });
      } else {
        navigation.navigate('BookingDetail', { bookingId: booking.id });
      }
    },
    [fieldId, navigation, open, userState],
  );

  return { openSlot, alertSheet: { ...item, isVisible, onClose: close } };
}
