import { Button, FormFooter } from '../../../components';

export function SubmitFooter({ form, label }) {
  return (
    <FormFooter errorMessage={form.formError}>
      <Button
        requiresNetwork
        label={label}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </FormFooter>
  );
}
