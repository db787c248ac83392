import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  Button,
  DayStrip,
  EmptyState,
  QueryState,
  Row,
  SavedAtNote,
  Skeleton,
  SkeletonBlock,
  Stack,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/time';
import { useScheduleQuery } from '../useScheduleQuery';

function describeDay({ date, freeSlotCount }, today) {
  if (freeSlotCount === null) {
    return 'Closed';
  }
  return date < today ? formatDate(date, 'MMM') : `${freeSlotCount} free`;
}

function ScheduleSkeleton() {
  return (
    <Skeleton style={styles.padded}>
      {[76, 20, 60, 60, 60, 60].map((height, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </Skeleton>
  );
}

function DayChooser({ schedule: { days, today }, date, onChange }) {
  const firstDate = days[0].date;
  return (
    <>
      {firstDate !== today && (
        <Row justify="space-between" style={styles.padded}>
          <Text variant="section">{formatDate(date, 'MMMM yyyy')}</Text>
          <Button
            isCompact
            variant="text"
            label="Back to today"
            onPress={() => onChange(today)}
          />
        </Row>
      )}
      <DayStrip
        key={firstDate}
        days={days.map(day => ({ ...day, note: describeDay(day, today) }))}
        value={date}
        onChange={onChange}
      />
    </>
  );
}

/**
 * The day strip, over `children(schedule, refetch)` for a day that has slots. An undefined `date`
 * is today. The previous day stays in place, inert, while the next one loads. If that fails,
 * the strip stays, so that the owner can return to today.
 */
export function ScheduleLoader({ complexId, date, onDateChange, children }) {
  const navigation = useNavigation();
  const query = useScheduleQuery(complexId, date);
  const isStale = !query.currentData && query.isFetching;

  function renderDay(schedule) {
    if (schedule.fields.length === 0) {
      return (
        <EmptyState
          icon="soccer-field"
          title="No active fields"
          message="Add a field, and its slots appear here."
          actionLabel="Add a field"
          onAction={() => navigation.navigate('FieldForm', { complexId })}
        />
      );
    }
    return schedule.rows.length === 0 ? (
      <EmptyState
        icon="door-closed-lock"
        tone="neutral"
        title={`Closed on ${formatDate(schedule.date, 'EEEE')}s`}
        message="Pick another day, or change your opening hours."
        actionLabel="Edit opening hours"
        onAction={() => navigation.navigate('ComplexForm', { complexId })}
      />
    ) : (
      children(schedule, query.refetch)
    );
  }

  return (
    <QueryState
      query={{ ...query, currentData: query.currentData ?? query.previousData }}
      skeleton={<ScheduleSkeleton />}
    >
      {schedule => (
        <>
          <SavedAtNote query={query} />
          <DayChooser
            schedule={schedule}
            date={date ?? schedule.date}
            onChange={onDateChange}
          />
          <Stack fill aria-busy={isStale} style={isStale && styles.stale}>
            <QueryState query={isStale ? { currentData: schedule } : query}>
              {renderDay}
            </QueryState>
          </Stack>
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg },
  stale: { opacity: 0.4, pointerEvents: 'none' },
});
