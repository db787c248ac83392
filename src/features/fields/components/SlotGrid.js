import { StyleSheet } from 'react-native';
import {
  DayStrip,
  EmptyState,
  Icon,
  Row,
  Stack,
  Text,
} from '../../../components';
import { useIsSocketConnected } from '../../../services/socket/socketHooks';
import { spacing } from '../../../theme';
import { getSlotRelation } from '../../rebooking/useTakenSlots';
import {
  MAX_SLOT_COUNT,
  formatSlotTime,
  groupSlots,
  isSlotFree,
} from '../slots';
import { SlotTile } from './SlotTile';

function formatAvailability({ slots }) {
  if (slots.length === 0) {
    return 'Closed';
  }
  const freeCount = slots.filter(isSlotFree).length;
  return freeCount ? `${freeCount} free` : 'Full';
}

function LiveIndicator() {
  const isConnected = useIsSocketConnected();
  const color = isConnected ? 'success' : 'muted';
  return (
    <Row gap="xs">
      <Icon
        name={isConnected ? 'circle' : 'circle-outline'}
        size={8}
        color={color}
      />
      <Text variant="detail" color={color}>
        {isConnected ? 'Live' : 'Reconnecting'}
      </Text>
    </Row>
  );
}

/** `selection` is the result of `useSlotSelection(days)`. `userState` marks the user's own slots. */
export function SlotGrid({
  days,
  currency,
  selection,
  userState,
  onTakenSlotPress,
}) {
  const { day, selectedSlots, selectDate, selectSlot } = selection;
  return (
    <>
      <DayStrip
        days={days.map(item => ({
          date: item.date,
          note: formatAvailability(item),
        }))}
        value={day.date}
        onChange={selectDate}
      />
      {day.slots.length > 0 && (
        <Row wrap justify="space-between" style={styles.heading}>
          <Text variant="detail" color="muted">
            Up to {MAX_SLOT_COUNT} hours in a row
          </Text>
          <LiveIndicator />
        </Row>
      )}
      {groupSlots(day).map(({ title, slots }) => (
        <Stack key={title} gap="sm">
          <Text variant="section" role="heading" style={styles.heading}>
            {title}
          </Text>
          <Row wrap gap={null} align="stretch" style={styles.tiles}>
            {slots.map(slot => (
              <SlotTile
                key={slot.start}
                slot={slot}
                relation={getSlotRelation(slot, userState)}
                time={formatSlotTime(slot, day.slots)}
                currency={currency}
                isSelected={selectedSlots.includes(slot)}
                onPress={isSlotFree(slot) ? selectSlot : onTakenSlotPress}
              />
            ))}
          </Row>
        </Stack>
      ))}
      {day.slots.length === 0 && (
        <EmptyState
          icon="calendar-remove-outline"
          tone="neutral"
          title="No times on this day"
          message="The venue is closed, or its last slot has started. Pick another day."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg },
  // Each tile adds `spacing.xs` on every side.
  tiles: { paddingHorizontal: spacing.md, marginVertical: -spacing.xs },
});
