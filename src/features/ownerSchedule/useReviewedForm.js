import { useState } from 'react';
import { useApiForm } from '../../hooks/useApiForm';

/**
 * A `useApiForm` that is submitted twice: first for the server's `preview`, then from its
 * ReviewSheet. Values for which `needsReview` is false are saved at once, with a null preview.
 */
export function useReviewedForm({
  defaultValues,
  needsReview = () => true,
  onPreview,
  onSave,
}) {
  const [preview, setPreview] = useState(null);
  const [isReviewing, setIsReviewing] = useState(false);
  const closeReview = () => setIsReviewing(false);
  const form = useApiForm({
    defaultValues,
    onSubmit: async values => {
      if (isReviewing) {
        await onSave(values, preview).finally(closeReview);
      } else if (needsReview(values)) {
        setPreview(await onPreview(values));
        setIsReviewing(true);
      } else {
        await onSave(values, null);
      }
    },
  });
  return { ...form, preview, isReviewing, closeReview };
}
