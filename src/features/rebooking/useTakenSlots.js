import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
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
  const [sheet, setSheet] = useState({ isVisible: false });

  const openSlot = useCallback(
    slot => {
      const booking = findOverlapping(userState?.bookings, slot);
      if (!booking) {
        const alert = findOverlapping(userState?.alerts, slot);
        setSheet({ slot, alert, isVisible: true });
      } else if (booking.isCheckoutHold) {
        const { start, end } = booking;
        navigation.navigate('Checkout', { fieldId, start, end });
      } else {
        navigation.navigate('BookingDetail', { bookingId: booking.id });
      }
    },
    [fieldId, navigation, userState],
  );

  const onClose = () => setSheet(current => ({ ...current, isVisible: false }));
  return { openSlot, alertSheet: { ...sheet, onClose } };
}
