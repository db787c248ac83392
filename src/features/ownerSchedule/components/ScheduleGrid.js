import { useRef, useState } from 'react';
import {
  Animated,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { Row, Stack, Text, Touchable } from '../../../components';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { formatTime } from '../../../utils/time';
import { listSlotsByField } from '../slots';
import { SlotCell } from './SlotCell';

const GAP = 6;
const CELL_HEIGHT = 64;
const TIME_COLUMN_WIDTH = 44;
const MIN_COLUMN_WIDTH = 76;
// When the fields overflow, this much of the next one shows that they scroll.
const OVERFLOW_FRACTION = 0.4;

function useGridSizes(fieldCount) {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), 1.6);
  const timeWidth = TIME_COLUMN_WIDTH * scale;
  const availableWidth = width - 2 * spacing.lg - timeWidth + GAP;
  const fittingCount = Math.floor(
    availableWidth / (MIN_COLUMN_WIDTH * scale + GAP),
  );
  const visibleCount =
    fieldCount <= fittingCount
      ? fieldCount
      : Math.max(1, fittingCount - 1) + OVERFLOW_FRACTION;
  return {
    timeWidth,
    columnWidth: availableWidth / visibleCount - GAP,
    cellHeight: CELL_HEIGHT * scale,
  };
}

/** With `onPress`, a heading selects its whole row or column. */
function Heading({ label, onPress, style, children }) {
  return onPress ? (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.heading, style]}
    >
      {children}
    </Touchable>
  ) : (
    <View style={[styles.heading, style]}>{children}</View>
  );
}

/**
 * Hours down, fields across, with both headings pinned. `getCellProps(slot)` returns a SlotCell's
 * state and handlers, and `onGroupPress(slots)` receives the slots of a pressed heading.
 * It opens near the first row for which `isInitialRow` is true.
 */
export function ScheduleGrid({
  schedule,
  getCellProps,
  onGroupPress,
  onRefresh,
  corner,
  isInitialRow = row => !row.hasEnded,
}) {
  const { fields, rows, currency } = schedule;
  const columns = listSlotsByField(schedule);
  const { timeWidth, columnWidth, cellHeight } = useGridSizes(fields.length);
  const [scrollX] = useState(() => new Animated.Value(0));
  const scrollViewRef = useRef(null);
  const hasScrolled = useRef(false);
  const createGroupHandler = slots =>
    onGroupPress && (() => onGroupPress(slots));

  function scrollToInitialRow() {
    if (!hasScrolled.current) {
      hasScrolled.current = true;
      const rowIndex = rows.findIndex(isInitialRow);
      const y = Math.max(0, rowIndex - 1) * (cellHeight + GAP);
      scrollViewRef.current.scrollTo({ y, animated: false });
    }
  }

  return (
    <Stack fill style={styles.grid}>
      <Row gap={null}>
        <View style={{ width: timeWidth }}>{corner}</View>
        <Stack fill style={styles.clipped}>
          <Animated.View
            style={[
              styles.fieldHeadings,
              { transform: [{ translateX: Animated.multiply(scrollX, -1) }] },
            ]}
          >
            {fields.map((field, index) => (
              <Heading
                key={field.id}
                label={`Select all of ${field.name}`}
                onPress={createGroupHandler(columns[index])}
                style={{ width: columnWidth }}
              >
                <Text variant="label" align="center" numberOfLines={2}>
                  {field.name}
                </Text>
              </Heading>
            ))}
          </Animated.View>
        </Stack>
      </Row>
      <ScrollView
        ref={scrollViewRef}
        refreshControl={useRefreshControl(onRefresh)}
        onContentSizeChange={scrollToInitialRow}
        contentContainerStyle={styles.body}
      >
        <View style={[styles.column, { width: timeWidth }]}>
          {rows.map((row, index) => (
            <Heading
              key={row.start}
              label={`Select every field at ${formatTime(row.start)}`}
              onPress={createGroupHandler(columns.map(slots => slots[index]))}
              style={{ height: cellHeight }}
            >
              <Text variant="detail" color="muted">
                {formatTime(row.start)}
              </Text>
            </Heading>
          ))}
        </View>
        <Animated.ScrollView
          horizontal
          bounces={false}
          scrollEventThrottle={16}
          onScroll={Animated.event(
            [{ nativeEvent: { contentOffset: { x: scrollX } } }],
            { useNativeDriver: true },
          )}
          contentContainerStyle={styles.columns}
        >
          {columns.map((slots, index) => (
            <View
              key={fields[index].id}
              style={[styles.column, { width: columnWidth }]}
            >
              {slots.map(slot => (
                <SlotCell
                  key={slot.key}
                  slot={slot}
                  currency={currency}
                  height={cellHeight}
                  {...getCellProps(slot)}
                />
              ))}
            </View>
          ))}
        </Animated.ScrollView>
      </ScrollView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { paddingLeft: spacing.lg },
  clipped: { overflow: 'hidden' },
  heading: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  fieldHeadings: { flexDirection: 'row', alignSelf: 'flex-start', gap: GAP },
  body: { flexDirection: 'row', paddingBottom: spacing.md },
  columns: { gap: GAP, paddingRight: spacing.lg },
  column: { gap: GAP },
});
