import { useState } from 'react';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { isSelectable } from './slots';

/** Stores keys only, so the selected slots follow live changes to `slots`. */
export function useSlotSelection(slots) {
  const [keys, setKeys] = useState([]);
  const selectedSlots = slots.filter(
    slot => keys.includes(slot.key) && isSelectable(slot),
  );
  const isSelecting = selectedSlots.length > 0;
  const clearSelection = () => setKeys([]);
  useHardwareBack(isSelecting ? clearSelection : null);

  /** Selects `group`, or deselects it if all of it is selected. */
  function toggleSlots(group) {
    const groupKeys = group.filter(isSelectable).map(slot => slot.key);
    const otherKeys = keys.filter(key => !groupKeys.includes(key));
    const isGroupSelected = groupKeys.every(key => keys.includes(key));
    setKeys(isGroupSelected ? otherKeys : [...otherKeys, ...groupKeys]);
  }

  return { selectedSlots, isSelecting, toggleSlots, clearSelection };
}
