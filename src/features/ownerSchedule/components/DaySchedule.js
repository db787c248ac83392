import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '../../../components';
import { isSelectable, listSlotsByField } from '../slots';
import { useSlotSelection } from '../useSlotSelection';
import { BlockSheet } from './BlockSheet';
import { ScheduleGrid } from './ScheduleGrid';
import { SelectionBar } from './SelectionBar';

/** A tap opens a booking, unless slots are being selected. A long press always selects. */
export function DaySchedule({ complexId, schedule, onRefresh }) {
  const navigation = useNavigation();
  const [isBlocking, setIsBlocking] = useState(false);
  const { selectedSlots, isSelecting, toggleSlots, clearSelection } =
    useSlotSelection(listSlotsByField(schedule).flat());

  function openBooking(bookingId) {
    setIsBlocking(false);
    navigation.navigate('OwnerBooking', { bookingId });
  }

  function getCellProps(slot) {
    const toggleSlot = () => toggleSlots([slot]);
    const opensBooking = slot.booking && !(isSelecting && isSelectable(slot));
    return {
      isSelected: selectedSlots.some(({ key }) => key === slot.key),
      isDisabled: !slot.booking && !isSelectable(slot),
      onPress: opensBooking ? () => openBooking(slot.booking.id) : toggleSlot,
      onLongPress: toggleSlot,
    };
  }

  return (
    <>
      <ScheduleGrid
        schedule={schedule}
        getCellProps={getCellProps}
        onGroupPress={toggleSlots}
        onRefresh={onRefresh}
        corner={
          isSelecting && (
            <IconButton
              icon="close"
              label="Clear selection"
              variant="plain"
              onPress={clearSelection}
            />
          )
        }
      />
      {isSelecting && (
        <SelectionBar
          complexId={complexId}
          currency={schedule.currency}
          slots={selectedSlots}
          onBlock={() => setIsBlocking(true)}
          onDone={clearSelection}
        />
      )}
      <BlockSheet
        complexId={complexId}
        slots={selectedSlots}
        isVisible={isBlocking}
        onOpenBooking={openBooking}
        onBlocked={clearSelection}
        onClose={() => setIsBlocking(false)}
      />
    </>
  );
}
