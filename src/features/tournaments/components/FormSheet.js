import { BottomSheet, Notice, SubmitButton } from '../../../components';

/** A sheet around the inputs of a `useApiForm` form. */
export function FormSheet({ form, submitLabel, ...props }) {
  return (
    <BottomSheet
      footer={
        <>
          <Notice message={form.formError} />
          <SubmitButton form={form} label={submitLabel} />
        </>
      }
      {...props}
    />
  );
}
