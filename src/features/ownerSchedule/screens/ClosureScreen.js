import {
  useCreateClosureMutation,
  usePreviewClosureMutation,
} from '../../../api';
import {
  DiscardGuard,
  Screen,
  ScreenBody,
  ScreenHeader,
  Text,
} from '../../../components';
import { ClosureFields } from '../components/ClosureFields';
import { ClosureImpactCard } from '../components/ClosureImpactCard';
import { ClosureResult } from '../components/ClosureResult';
import { ReviewSheet } from '../components/ReviewSheet';
import { SubmitFooter } from '../components/SubmitFooter';
import { useReviewedForm } from '../useReviewedForm';

export function ClosureScreen({ navigation, route }) {
  const { complexId, fields, date, today } = route.params;
  const [previewClosure] = usePreviewClosureMutation();
  const [createClosure, { data: impact }] = useCreateClosureMutation();
  const form = useReviewedForm({
    defaultValues: {
      fieldIds: fields.map(field => field.value),
      startDate: date,
      startHour: 0,
      endDate: date,
      endHour: 24,
      reason: '',
    },
    onPreview: closureRequest =>
      previewClosure({ complexId, closureRequest }).unwrap(),
    onSave: (values, preview) =>
      createClosure({
        complexId,
        closureRequest: {
          ...values,
          expectedBookingCount: preview.bookingCount,
          expectedRefundAmount: preview.refundAmount,
        },
      }).unwrap(),
  });
  const hasBookings = form.preview?.bookingCount > 0;
  return (
    <Screen>
      <ScreenHeader
        title="Close fields"
        subtitle="Cancel, refund, notify and block"
      />
      {impact ? (
        <ClosureResult impact={impact} onDone={navigation.goBack} />
      ) : (
        <>
          <ScreenBody>
            <ClosureFields form={form} fieldOptions={fields} today={today} />
          </ScreenBody>
          <SubmitFooter form={form} label="See what it affects" />
          <DiscardGuard form={form} />
        </>
      )}
      <ReviewSheet
        form={form}
        title="Close these fields?"
        confirmButtonProps={{
          label: hasBookings ? 'Close and refund' : 'Block the period',
          variant: hasBookings ? 'danger' : 'primary',
        }}
      >
        {form.preview && <ClosureImpactCard impact={form.preview} />}
        <Text color="muted">
          {hasBookings
            ? "These bookings are cancelled, including any being played now, and their players are told. You can unblock the slots later, but the bookings won't come back."
            : 'Nothing is booked then. You can unblock the slots later.'}
        </Text>
      </ReviewSheet>
    </Screen>
  );
}
