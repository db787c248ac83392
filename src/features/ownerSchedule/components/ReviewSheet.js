import { BottomSheet, Button } from '../../../components';

/** The second step of a `useReviewedForm` form. */
export function ReviewSheet({ form, title, confirmButtonProps, children }) {
  return (
    <BottomSheet
      title={title}
      isVisible={form.isReviewing}
      onClose={form.closeReview}
      footer={
        <>
          <Button
            requiresNetwork
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
            {...confirmButtonProps}
          />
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
