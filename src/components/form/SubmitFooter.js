import { FormFooter } from '../ActionBar';
import { Button } from '../Button';

/** The pinned submit button of a `useApiForm` form. Other props go to Button. */
export function SubmitFooter({ form, ...props }) {
  return (
    <FormFooter errorMessage={form.formError}>
      <Button
        requiresNetwork
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
        {...props}
      />
    </FormFooter>
  );
}
