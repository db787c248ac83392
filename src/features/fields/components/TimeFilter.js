import { ChipGroup, Row, Stepper, Text } from '../../../components';
import { formatHour } from '../../../utils/time';

const TIME_OPTIONS = [
  { label: 'Any time', value: { startHour: undefined, endHour: undefined } },
  { label: 'Morning', value: { startHour: 6, endHour: 12 } },
  { label: 'Afternoon', value: { startHour: 12, endHour: 17 } },
  { label: 'Evening', value: { startHour: 17, endHour: 24 } },
];

function HourRow({ title, ...stepperProps }) {
  return (
    <Row justify="space-between">
      <Text variant="row">{title}</Text>
      <Stepper formatValue={formatHour} {...stepperProps} />
    </Row>
  );
}

/** `value` is `{startHour, endHour}`: both are set, or neither. */
export function TimeFilter({ value, onChange }) {
  const { startHour = 0, endHour = 24 } = value;
  const selectedOption = TIME_OPTIONS.find(
    option =>
      option.value.startHour === value.startHour &&
      option.value.endHour === value.endHour,
  );
  return (
    <>
      <ChipGroup
        label="Time"
        options={TIME_OPTIONS}
        value={selectedOption?.value}
        onChange={onChange}
      />
      <HourRow
        title="From"
        label="start time"
        value={startHour}
        max={endHour - 1}
        onChange={hour => onChange({ startHour: hour, endHour })}
      />
      <HourRow
        title="Until"
        label="end time"
        value={endHour}
        min={startHour + 1}
        max={24}
        onChange={hour => onChange({ startHour, endHour: hour })}
      />
    </>
  );
}
