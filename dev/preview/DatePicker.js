import { useState } from 'react';
import { Button } from '../../src/components';

export function DatePicker({ value, minimumDate, maximumDate, onConfirm }) {
  const [date, setDate] = useState(value ?? minimumDate ?? '');
  return (
    <>
      <input
        className="date-picker"
        type="date"
        aria-label="Pick a date"
        value={date}
        min={minimumDate}
        max={maximumDate}
        onChange={event => setDate(event.target.value)}
      />
      <Button label="Done" isDisabled={!date} onPress={() => onConfirm(date)} />
    </>
  );
}
