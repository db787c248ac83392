import { StyleSheet } from 'react-native';
import {
  useCreateClosureMutation,
  usePreviewClosureMutation,
} from '../../../api';
import {
  DiscardGuard,
  Screen,
  ScreenBody,
  ScreenHeader,
  Stack,
  SubmitFooter,
  Text,
} from '../../../components';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { formatDate, formatHour } from '../../../utils/time';
import { ClosureFields } from '../components/ClosureFields';
import { ClosureImpactCard } from '../components/ClosureImpactCard';
import { ClosureResult } from '../components/ClosureResult';
import { ReviewSheet } from '../components/ReviewSheet';
import { useReviewedForm } from '../useReviewedForm';

function describePeriod({ startDate, startHour, endDate, endHour }) {
  const startText = joinDetails(formatDate(startDate), formatHour(startHour));
  const endText = joinDetails(
    endDate !== startDate && formatDate(endDate),
    formatHour(endHour),
  );
  return `${startText} to ${endText}`;
}

const joinFieldNames = (fieldOptions, fieldIds) =>
  fieldOptions
    .filter(({ value }) => fieldIds.includes(value))
    .map(({ label }) => label)
    .join(', ');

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
        subtitle="For rain, repairs or an event"
      />
      {impact ? (
        <ClosureResult impact={impact} onDone={navigation.goBack} />
      ) : (
        <>
          <ScreenBody style={styles.body}>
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
        <Stack>
          <Text variant="row">{describePeriod(form.getValues())}</Text>
          <Text color="muted">
            {joinFieldNames(fields, form.getValues('fieldIds'))}
          </Text>
        </Stack>
        {form.preview && <ClosureImpactCard impact={form.preview} />}
        <Text color="muted">
          {hasBookings
            ? "These bookings are cancelled for good, even one being played now. We'll tell the players who booked in the app."
            : 'Nothing is booked then. You can unblock the slots later.'}
        </Text>
      </ReviewSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.lg } });
