import {
  Button,
  DiscardGuard,
  FormFooter,
  ScreenBody,
  Stack,
} from '../../../components';

/** The scrolling inputs of a `useApiForm` form, over its pinned submit button. */
export function FormBody({ form, submitLabel, children }) {
  const hasInputErrors = Object.keys(form.formState.errors).length > 0;
  return (
    <>
      <ScreenBody>
        <Stack gap="xl">{children}</Stack>
      </ScreenBody>
      <FormFooter
        errorMessage={
          form.formError ??
          (hasInputErrors && 'Check the marked details above.')
        }
      >
        <Button
          requiresNetwork
          label={submitLabel}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </FormFooter>
      <DiscardGuard form={form} />
    </>
  );
}
