import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  InfoStrip,
  Pill,
  Row,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import { getToneColorNames, spacing, useColors } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { formatPeriod } from '../../../utils/time';
import { usePaymentRefresh } from '../../checkout/usePayment';
import { formatFieldName } from '../../fields/fieldLabels';
import { BookAgainButton } from '../../rebooking/components/BookAgainButton';
import {
  findPendingPayment,
  getKeyAmount,
  getPaymentAction,
} from '../bookingAmounts';
import { BOOKING_STATUS_PILLS } from '../bookingLabels';
import { PayButton } from './PayButton';

export function BookingCard({ booking }) {
  const colors = useColors();
  const navigation = useNavigation();
  const pill = BOOKING_STATUS_PILLS[booking.status];
  const stripeColor = colors[getToneColorNames(pill.tone).foreground];
  const keyAmount = getKeyAmount(booking);
  const paymentAction = getPaymentAction(booking);
  const openBooking = () =>
    navigation.navigate('BookingDetail', { bookingId: booking.id });
  usePaymentRefresh(findPendingPayment(booking));

  return (
    <Card isFlush>
      <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
      <Touchable onPress={openBooking} style={styles.summary}>
        <Row>
          <Stack fill>
            <Text variant="row">{formatFieldName(booking.field)}</Text>
          </Stack>
          <Pill {...pill} />
        </Row>
        <InfoStrip
          items={[
            { icon: 'calendar-blank-outline', label: formatPeriod(booking) },
          ]}
        />
      </Touchable>
      <Row style={styles.footer}>
        <Stack fill accessible>
          <Text variant="detail" color="muted">
            {keyAmount.label}
          </Text>
          <Text variant="section">
            {formatMoney(keyAmount.amount, booking.currency)}
          </Text>
        </Stack>
        {paymentAction ? (
          <PayButton isCompact bookingId={booking.id} {...paymentAction} />
        ) : (
          <Button
            isCompact
            variant="secondary"
            label="Details"
            onPress={openBooking}
          />
        )}
      </Row>
      <BookAgainButton
        isCompact
        booking={booking}
        variant={paymentAction ? 'secondary' : 'primary'}
        style={styles.bookAgain}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stripe: { height: 3 },
  summary: {
    gap: 10,
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: 10,
  },
  footer: { paddingHorizontal: 14, paddingBottom: spacing.md },
  bookAgain: { marginHorizontal: 14, marginBottom: spacing.md },
});
