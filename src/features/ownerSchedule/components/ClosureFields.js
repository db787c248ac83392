import { Card, ChipGroup, DateField, FormField } from '../../../components';
import { HourField } from './HourField';
import { ReasonField } from './ReasonField';

function BoundaryCard({
  form,
  prefix,
  label,
  minimumDate,
  maxHour,
  onDateChange,
}) {
  return (
    <Card>
      <FormField form={form} name={`${prefix}Date`}>
        {({ value, onChange }) => (
          <DateField
            label={`${label} date`}
            value={value}
            minimumDate={minimumDate}
            onChange={date => {
              onChange(date);
              onDateChange?.(date);
            }}
          />
        )}
      </FormField>
      <FormField form={form} name={`${prefix}Hour`}>
        {input => (
          <HourField label={`${label} time`} maxHour={maxHour} {...input} />
        )}
      </FormField>
    </Card>
  );
}

export function ClosureFields({ form, fieldOptions, today }) {
  function keepEndAfterStart(startDate) {
    if (form.getValues('endDate') < startDate) {
      form.setValue('endDate', startDate);
    }
  }

  return (
    <>
      <FormField form={form} name="fieldIds" label="Fields">
        {input => (
          <ChipGroup
            isMultiple
            label="Fields"
            options={fieldOptions}
            {...input}
          />
        )}
      </FormField>
      <BoundaryCard
        form={form}
        prefix="start"
        label="Start"
        minimumDate={today}
        maxHour={23}
        onDateChange={keepEndAfterStart}
      />
      <BoundaryCard
        form={form}
        prefix="end"
        label="End"
        minimumDate={form.watch('startDate')}
        maxHour={24}
      />
      <ReasonField form={form} />
    </>
  );
}
