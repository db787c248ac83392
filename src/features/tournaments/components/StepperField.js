import { FormField, Row, Stack, Stepper, Text } from '../../../components';

/** A labelled Stepper in a `useApiForm` form. */
export function StepperField({ form, name, label, hint, ...stepperProps }) {
  return (
    <FormField form={form} name={name} hint={hint}>
      {input => (
        <Row>
          <Stack fill>
            <Text variant="row">{label}</Text>
          </Stack>
          <Stepper label={label.toLowerCase()} {...stepperProps} {...input} />
        </Row>
      )}
    </FormField>
  );
}
