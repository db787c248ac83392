import { Row, Stack, Stepper, Text } from '../../../components';
import { formatHour } from '../../../utils/time';
import { countHours } from '../weeklyHours';

const wrapHour = hour => (hour > 24 ? hour - 24 : hour);

/** A range of 1 to 24 whole hours, which may cross midnight. Calls `onChange(startHour, endHour)`. */
export function HourRangeInput({
  startLabel,
  endLabel,
  startHour,
  endHour,
  onChange,
}) {
  const unwrappedEndHour = startHour + countHours(startHour, endHour);
  const changeStartHour = hour =>
    onChange(
      hour,
      wrapHour(Math.min(Math.max(unwrappedEndHour, hour + 1), hour + 24)),
    );
  return (
    <Stack gap="sm">
      <Row>
        <Stack fill>
          <Text variant="row">{startLabel}</Text>
        </Stack>
        <Stepper
          label={startLabel}
          value={startHour}
          max={23}
          formatValue={formatHour}
          onChange={changeStartHour}
        />
      </Row>
      <Row>
        <Stack fill>
          <Text variant="row">{endLabel}</Text>
          {unwrappedEndHour > 24 && (
            <Text variant="detail" color="muted">
              The next day
            </Text>
          )}
        </Stack>
        <Stepper
          label={endLabel}
          value={unwrappedEndHour}
          min={startHour + 1}
          max={startHour + 24}
          formatValue={hour => formatHour(wrapHour(hour))}
          onChange={hour => onChange(startHour, wrapHour(hour))}
        />
      </Row>
    </Stack>
  );
}
