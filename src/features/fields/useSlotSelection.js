import { useCallback, useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../../store/toastSlice';
import { isSlotFree, toggleSlot } from './slots';

/** The selected day of `days` and its selected slots. Slots that stop being free are deselected. */
export function useSlotSelection(days, initialDate) {
  const dispatch = useDispatch();
  const [date, setDate] = useState(initialDate);
  const [selection, setSelection] = useState([]);
  const day =
    days.find(candidate => candidate.date === date) ??
    days.find(candidate => candidate.slots.some(isSlotFree)) ??
    days[0];
  // Read from the grid again, whose statuses and prices are newer than those in `selection`.
  const selectedSlots = (day?.slots ?? []).filter(
    slot =>
      isSlotFree(slot) && selection.some(({ start }) => start === slot.start),
  );
  const hasUnavailableSlot = selectedSlots.length < selection.length;

  useEffect(() => {
    if (hasUnavailableSlot) {
      setSelection([]);
      dispatch(showToast('That time is no longer free. Pick another.'));
    }
  }, [dispatch, hasUnavailableSlot]);

  return {
    day,
    selectedSlots,
    selectDate: nextDate => {
      setDate(nextDate);
      setSelection([]);
    },
    selectSlot: useCallback(
      slot => setSelection(current => toggleSlot(current, slot)),
      [],
    ),
  };
}
