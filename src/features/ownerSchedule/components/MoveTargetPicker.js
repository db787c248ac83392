import { useState } from 'react';
import { ActionBar, Button } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { formatDate, formatTime } from '../../../utils/time';
import { findMoveTarget, listSlotsByField } from '../slots';
import { ScheduleGrid } from './ScheduleGrid';

/** Lets the owner pick the slot at which `booking` would start. */
export function MoveTargetPicker({
  booking,
  schedule,
  isMoving,
  onMove,
  onRefresh,
}) {
  const [firstSlot, setFirstSlot] = useState(null);
  const slots = listSlotsByField(schedule).flat();
  const targetSlots = firstSlot
    ? findMoveTarget(slots, booking, firstSlot)
    : [];
  const [target] = targetSlots;
  return (
    <>
      <ScheduleGrid
        schedule={schedule}
        onRefresh={onRefresh}
        isInitialRow={row => row.start === booking.start}
        getCellProps={slot => ({
          isSelected: targetSlots.some(({ key }) => key === slot.key),
          isDisabled: findMoveTarget(slots, booking, slot).length === 0,
          isPriceHidden: true,
          onPress: () => setFirstSlot(slot),
        })}
      />
      <ActionBar
        caption={
          target
            ? joinDetails(formatDate(target.start, 'd MMM'), target.fieldName)
            : 'Tap a free slot'
        }
        value={target && formatTime(target.start)}
      >
        <Button
          requiresNetwork
          label="Move here"
          isDisabled={!target}
          isLoading={isMoving}
          onPress={() => onMove(target)}
        />
      </ActionBar>
    </>
  );
}
