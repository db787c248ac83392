import { ChipGroup, FormTextField, Stack } from '../../../components';

const REASON_OPTIONS = ['Rain', 'Maintenance', 'Private event'].map(reason => ({
  value: reason,
  label: reason,
}));

export function ReasonField({ form }) {
  return (
    <Stack gap="sm">
      <FormTextField
        form={form}
        name="reason"
        label="Reason (optional)"
        hint="Only you see this."
        maxLength={120}
      />
      <ChipGroup
        label="Common reasons"
        options={REASON_OPTIONS}
        value={form.watch('reason')}
        onChange={reason => form.setValue('reason', reason)}
      />
    </Stack>
  );
}
