import { get, useForm } from 'react-hook-form';
import { getErrorMessage } from '../api';
import { useAsyncAction } from './useAsyncAction';

/**
 * A form whose rules are the server's. `onSubmit(values)` calls the API; each validation error
 * appears under the input of the same name, and any other failure becomes `formError`.
 */
export function useApiForm({ defaultValues, onSubmit }) {
  const form = useForm({ defaultValues });

  function showErrors(error) {
    const inputErrors = (error.validationErrors ?? []).filter(
      ({ field }) => field && get(form.getValues(), field) !== undefined,
    );
    inputErrors.forEach(({ field, message }, index) =>
      form.setError(field, { message }, { shouldFocus: index === 0 }),
    );
    if (inputErrors.length === 0) {
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  const [submitForm, isSubmitting] = useAsyncAction(() => {
    form.clearErrors();
    return onSubmit(form.getValues());
  }, showErrors);

  return {
    ...form,
    submitForm,
    isSubmitting,
    isDirty: form.formState.isDirty,
    formError: form.formState.errors.root?.message,
  };
}
