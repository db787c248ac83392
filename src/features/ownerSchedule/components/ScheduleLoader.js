import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  DayStrip,
  EmptyState,
  QueryState,
  Row,
  SavedAtNote,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
  Stack,
} from '../../../components';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/time';
import { useScheduleQuery } from '../useScheduleQuery';

// Fills the tallest phone. A shorter one clips the remainder.
const SKELETON_HOUR_COUNT = 10;

function describeDay({ date, freeSlotCount }, today) {
  if (freeSlotCount === null) {
    return 'Closed';
  }
  return date < today ? formatDate(date, 'MMM') : `${freeSlotCount} free`;
}

function SkeletonRow({ columnCount, height }) {
  return (
    <Row>
      {Array.from({ length: columnCount }, (_, index) => (
        <Stack key={index} fill>
          <SkeletonBlock height={height} />
        </Stack>
      ))}
    </Row>
  );
}

function ScheduleSkeleton() {
  return (
    <Skeleton style={[styles.padded, styles.skeleton]}>
      <SkeletonRow columnCount={5} height={76} />
      <SkeletonRow columnCount={3} height={16} />
      {Array.from({ length: SKELETON_HOUR_COUNT }, (_, index) => (
        <SkeletonRow key={index} columnCount={3} height={60} />
      ))}
    </Skeleton>
  );
}

function DayChooser({ schedule: { days, today }, date, onChange }) {
  const firstDate = days[0].date;
  return (
    <>
      {firstDate !== today && (
        <Stack style={[styles.padded, styles.month]}>
          <SectionHeader
            title={formatDate(date, 'MMMM yyyy')}
            actionLabel="Today"
            onAction={() => onChange(today)}
          />
        </Stack>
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
  const isOffline = useIsOffline();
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
          {isOffline && (
            <Stack style={styles.savedAt}>
              <SavedAtNote query={query} />
            </Stack>
          )}
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg },
  skeleton: { flex: 1, overflow: 'hidden' },
  month: { paddingBottom: spacing.sm },
  savedAt: { paddingVertical: spacing.sm },
  stale: { opacity: 0.4, pointerEvents: 'none' },
});
