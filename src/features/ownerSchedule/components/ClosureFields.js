import {
  Card,
  ChipGroup,
  DateField,
  FormField,
  Row,
  Stack,
  Stepper,
  Text,
} from '../../../components';
import { formatHour } from '../../../utils/time';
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
            label={label}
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
        {({ value, onChange }) => (
          <Row>
            <Stack fill>
              <Text color="muted">Time</Text>
            </Stack>
            <Stepper
              label={`${prefix} time`}
              value={value}
              max={maxHour}
              formatValue={formatHour}
              onChange={onChange}
            />
          </Row>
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
        label="From"
        minimumDate={today}
        maxHour={23}
        onDateChange={keepEndAfterStart}
      />
      <BoundaryCard
        form={form}
        prefix="end"
        label="Until"
        minimumDate={form.watch('startDate')}
        maxHour={24}
      />
      <ReasonField form={form} />
    </>
  );
}
