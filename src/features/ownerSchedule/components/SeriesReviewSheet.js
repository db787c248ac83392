import { ListRow, Notice, Pill, Stack } from '../../../components';
import { formatCount, joinDetails } from '../../../utils/text';
import { formatDate, formatTime } from '../../../utils/time';
import { ReviewSheet } from './ReviewSheet';

const CONFLICT_LABELS = {
  field_inactive: 'Field inactive',
  slot_closed: 'Closed',
  slot_ended: 'Ended',
  slot_blocked: 'Blocked',
  slot_booked: 'Booked',
  slot_held: 'On hold',
};

export function SeriesReviewSheet({ form }) {
  const { bookingCount = 0, conflicts = [] } = form.preview ?? {};
  return (
    <ReviewSheet
      form={form}
      title="Check the dates"
      confirmButtonProps={{
        label: `Save ${formatCount(bookingCount, 'booking')}`,
        isDisabled: bookingCount === 0,
      }}
    >
      {conflicts.length === 0 ? (
        <Notice tone="success" icon="check" message="Every date is free." />
      ) : (
        <Stack gap="sm">
          <Notice
            tone="warning"
            message={`${formatCount(
              conflicts.length,
              "date isn't",
              "dates aren't",
            )} free, and will be left out.`}
          />
          {conflicts.map(({ fieldId, fieldName, start, conflict }) => (
            <ListRow
              key={`${fieldId} ${start}`}
              icon="calendar-remove-outline"
              tone="warning"
              title={formatDate(start, 'EEE d MMM yyyy')}
              subtitle={joinDetails(fieldName, formatTime(start))}
              trailing={<Pill label={CONFLICT_LABELS[conflict]} />}
            />
          ))}
        </Stack>
      )}
    </ReviewSheet>
  );
}
