import { useState } from 'react';
import { DateSheet, IconButton } from '../../../components';

export function DateButton({ value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="calendar-month-outline"
        label="Go to a date"
        onPress={() => setIsOpen(true)}
      />
      <DateSheet
        title="Go to a date"
        value={value}
        isVisible={isOpen}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
