import {
  ChipGroup,
  FormField,
  Row,
  Stack,
  Stepper,
  Tabs,
  Text,
} from '../../../components';
import { addDaysToDate, formatDate, getDatePart } from '../../../utils/time';

const MAX_WEEK_COUNT = 52;
const DURATION_OPTIONS = [
  { value: 4, label: '1 month' },
  { value: 13, label: '3 months' },
  { value: 26, label: '6 months' },
  { value: MAX_WEEK_COUNT, label: '1 year' },
];
const FREQUENCY_OPTIONS = [
  { value: false, label: 'Once' },
  { value: true, label: 'Every week' },
];

function DurationInput({ start, weekCount, onChange }) {
  const lastDate = addDaysToDate(getDatePart(start), 7 * (weekCount - 1));
  return (
    <>
      <ChipGroup
        label="Duration"
        options={DURATION_OPTIONS}
        value={weekCount}
        onChange={onChange}
      />
      <Row>
        <Stack fill>
          <Text variant="row">Weeks</Text>
          <Text variant="detail" color="muted">
            Until {formatDate(lastDate, 'EEE d MMM yyyy')}
          </Text>
        </Stack>
        <Stepper
          label="weeks"
          value={weekCount}
          min={2}
          max={MAX_WEEK_COUNT}
          onChange={onChange}
        />
      </Row>
    </>
  );
}

export function RepeatField({ form, start }) {
  return (
    <FormField form={form} name="weekCount" label="Repeat">
      {({ value, onChange }) => (
        <>
          <Tabs
            variant="segmented"
            options={FREQUENCY_OPTIONS}
            value={value > 1}
            onChange={isWeekly =>
              onChange(isWeekly ? DURATION_OPTIONS[1].value : 1)
            }
          />
          {value > 1 && (
            <DurationInput
              start={start}
              weekCount={value}
              onChange={onChange}
            />
          )}
        </>
      )}
    </FormField>
  );
}
