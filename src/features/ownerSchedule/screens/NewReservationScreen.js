import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  useCreateReservationMutation,
  usePreviewReservationMutation,
} from '../../../api';
import {
  Card,
  DiscardGuard,
  FormTextField,
  ListRow,
  Screen,
  ScreenBody,
  ScreenHeader,
  Stack,
  SubmitFooter,
  Text,
} from '../../../components';
import { showToast } from '../../../store/toastSlice';
import { spacing } from '../../../theme';
import { formatMoneyInput, formatShortMoney } from '../../../utils/money';
import { formatCount, joinDetails } from '../../../utils/text';
import { formatDate, formatTime } from '../../../utils/time';
import { CustomerFields } from '../components/CustomerFields';
import { RepeatField } from '../components/RepeatField';
import { SeriesReviewSheet } from '../components/SeriesReviewSheet';
import { toSlotRequest } from '../slots';
import { useReviewedForm } from '../useReviewedForm';

const DEFAULT_VALUES = {
  customerName: '',
  customerPhone: '',
  username: '',
  agreedPrice: '',
  weekCount: 1,
};

function PeriodsCard({ periods, currency }) {
  return (
    <Card isHighlighted isFlush>
      <Stack style={styles.periods}>
        {periods.map(period => (
          <ListRow
            key={`${period.fieldId} ${period.start}`}
            title={`${formatTime(period.start)}–${formatTime(period.end)}`}
            subtitle={joinDetails(formatDate(period.start), period.fieldName)}
            trailing={
              <Text variant="section">
                {formatShortMoney(period.price, currency)}
              </Text>
            }
          />
        ))}
      </Stack>
    </Card>
  );
}

export function NewReservationScreen({ navigation, route }) {
  const { complexId, currency, periods } = route.params;
  const dispatch = useDispatch();
  const [idempotencyKey] = useState(nanoid);
  const [previewReservation] = usePreviewReservationMutation();
  const [createReservation] = useCreateReservationMutation();
  const buildArguments = values => ({
    complexId,
    reservationRequest: { ...values, idempotencyKey, periods },
  });
  const form = useReviewedForm({
    defaultValues: DEFAULT_VALUES,
    needsReview: values => values.weekCount > 1,
    onPreview: values => previewReservation(buildArguments(values)).unwrap(),
    onSave: async (values, preview) => {
      const skippedSlots = preview?.conflicts.map(toSlotRequest);
      const { bookingIds } = await createReservation(
        buildArguments({ ...values, skippedSlots }),
      ).unwrap();
      dispatch(
        showToast(`${formatCount(bookingIds.length, 'booking')} added.`),
      );
      navigation.goBack();
    },
  });
  const isWeekly = form.watch('weekCount') > 1;
  return (
    <Screen>
      <ScreenHeader title="Add booking" subtitle="Phone, walk-in or weekly" />
      <ScreenBody style={styles.body}>
        <PeriodsCard periods={periods} currency={currency} />
        <CustomerFields form={form} />
        <FormTextField
          form={form}
          name="agreedPrice"
          label={`Agreed price in ${currency} (optional)`}
          hint="For each booking. There is no fee or deposit."
          placeholder={formatMoneyInput(periods[0].price, currency)}
          keyboardType="decimal-pad"
          maxLength={30}
        />
        <RepeatField form={form} start={periods[0].start} />
      </ScreenBody>
      <SubmitFooter
        form={form}
        label={isWeekly ? 'Check dates' : 'Save booking'}
      />
      <SeriesReviewSheet form={form} />
      <DiscardGuard form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.lg },
  periods: { paddingHorizontal: 14, paddingVertical: spacing.xs },
});
