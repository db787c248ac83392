import { useState } from 'react';
import { BottomSheet, ChipGroup, SelectField } from '../../../components';
import { formatHour } from '../../../utils/time';

export function HourField({ label, value, maxHour, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const options = Array.from({ length: maxHour + 1 }, (_, hour) => ({
    value: hour,
    label: formatHour(hour),
  }));

  function chooseHour(hour) {
    onChange(hour);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField
        label={label}
        icon="clock-outline"
        valueText={formatHour(value)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={label}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <ChipGroup
          label={label}
          options={options}
          value={value}
          onChange={chooseHour}
        />
      </BottomSheet>
    </>
  );
}
