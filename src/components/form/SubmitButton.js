import { Button } from '../Button';

/** Submits a `useApiForm` form. Other props go to Button. */
export function SubmitButton({ form, ...props }) {
  return (
    <Button
      requiresNetwork
      isLoading={form.isSubmitting}
      onPress={form.submitForm}
      {...props}
    />
  );
}
