import { Row, Stepper, Text } from '../../../components';

const padNumber = number => String(number).padStart(2, '0');

/** `value` is a wall time, "HH:mm". */
export function TimeInput({ value, onChange }) {
  const [hour, minute] = value.split(':').map(Number);
  const setTime = (...parts) => onChange(parts.map(padNumber).join(':'));
  return (
    <Row wrap gap="xs" justify="space-between">
      <Stepper
        label="hour"
        value={hour}
        max={23}
        formatValue={padNumber}
        onChange={newHour => setTime(newHour, minute)}
      />
      <Text variant="section" aria-hidden>
        :
      </Text>
      <Stepper
        label="minute"
        value={minute}
        max={55}
        step={5}
        formatValue={padNumber}
        onChange={newMinute => setTime(hour, newMinute)}
      />
    </Row>
  );
}
