import { StyleSheet, View } from 'react-native';
import { ChipGroup, DateField, FormField, Row } from '../../../components';
import { HourField } from './HourField';
import { ReasonField } from './ReasonField';

function BoundaryFields({
  form,
  prefix,
  label,
  minimumDate,
  maxHour,
  onDateChange,
}) {
  return (
    <Row wrap align="flex-start">
      <View style={styles.date}>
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
      </View>
      <View style={styles.hour}>
        <FormField form={form} name={`${prefix}Hour`}>
          {input => (
            <HourField label={`${label} time`} maxHour={maxHour} {...input} />
          )}
        </FormField>
      </View>
    </Row>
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
      <BoundaryFields
        form={form}
        prefix="start"
        label="Start"
        minimumDate={today}
        maxHour={23}
        onDateChange={keepEndAfterStart}
      />
      <BoundaryFields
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

const styles = StyleSheet.create({
  date: { flexGrow: 3, minWidth: 208 },
  hour: { flexGrow: 1, minWidth: 140 },
});
