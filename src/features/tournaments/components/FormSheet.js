import { BottomSheet, Button, Notice } from '../../../components';

/** A sheet around the inputs of a `useApiForm` form. */
export function FormSheet({ form, submitLabel, ...props }) {
  return (
    <BottomSheet
      footer={
        <>
          <Notice message={form.formError} />
          <Button
            requiresNetwork
            label={submitLabel}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
      {...props}
    />
  );
}
