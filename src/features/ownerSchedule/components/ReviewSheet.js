import { BottomSheet, Button, SubmitButton } from '../../../components';

/** The second step of a `useReviewedForm` form. */
export function ReviewSheet({ form, title, confirmButtonProps, children }) {
  return (
    <BottomSheet
      title={title}
      isVisible={form.isReviewing}
      onClose={form.closeReview}
      footer={
        <>
          <SubmitButton form={form} {...confirmButtonProps} />
          <Button
            label="Go back"
            variant="secondary"
            onPress={form.closeReview}
          />
        </>
      }
    >
      {children}
    </BottomSheet>
  );
}
