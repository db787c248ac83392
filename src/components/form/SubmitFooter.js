import { FormFooter } from '../ActionBar';
import { SubmitButton } from './SubmitButton';

/** An input's own error can be scrolled out of view, so the footer points to it. */
export const describeFormErrors = form =>
  form.formError ??
  (Object.keys(form.formState.errors).length > 0
    ? 'Check the marked details above.'
    : undefined);

/** The pinned submit button of a `useApiForm` form. Other props go to Button. */
export function SubmitFooter({
  form,
  errorMessage = describeFormErrors(form),
  ...props
}) {
  return (
    <FormFooter errorMessage={errorMessage}>
      <SubmitButton form={form} {...props} />
    </FormFooter>
  );
}
