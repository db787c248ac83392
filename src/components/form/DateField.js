import { useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { formatDate } from '../../utils/time';
import { BottomSheet } from '../BottomSheet';
import { SelectField } from './SelectField';

/** The platform's date picker in a sheet. Dates are "yyyy-MM-dd". */
export function DateSheet({
  title,
  isVisible,
  onChange,
  onClose,
  ...pickerProps
}) {
  const { DatePicker } = useServices();
  return (
    <BottomSheet title={title} isVisible={isVisible} onClose={onClose}>
      <DatePicker
        {...pickerProps}
        onConfirm={date => {
          onChange(date);
          onClose();
        }}
        onDismiss={onClose}
      />
    </BottomSheet>
  );
}

export function DateField({ label, value, hint, error, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        hint={hint}
        error={error}
        icon="calendar-blank-outline"
        placeholder="Choose a date"
        valueText={value ? formatDate(value, 'EEE d MMM yyyy') : null}
        onPress={() => setIsOpen(true)}
      />
      <DateSheet
        {...sheetProps}
        title={label}
        value={value}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
