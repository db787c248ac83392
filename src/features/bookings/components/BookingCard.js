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
import { BookAgainButton } from '../../rebooking/components/BookAgainButton';
import {
  findPendingPayment,
  getKeyAmount,
  getPaymentAction,
} from '../bookingAmounts';
import { BOOKING_STATUS_PILLS } from '../bookingLabels';
import { PayButton } from './PayButton';

function CardAction({ booking, onOpen }) {
  const paymentAction = getPaymentAction(booking);
  if (paymentAction) {
    return <PayButton isCompact bookingId={booking.id} {...paymentAction} />;
  }
  return booking.status === 'completed' ? (
    <BookAgainButton isCompact booking={booking} />
  ) : (
    <Button isCompact variant="secondary" label="Details" onPress={onOpen} />
  );
}

export function BookingCard({ booking }) {
  const colors = useColors();
  const navigation = useNavigation();
  const pill = BOOKING_STATUS_PILLS[booking.status];
  const stripeColor = colors[getToneColorNames(pill.tone).foreground];
  const keyAmount = getKeyAmount(booking);
  const openBooking = () =>
    navigation.navigate('BookingDetail', { bookingId: booking.id });
  usePaymentRefresh(findPendingPayment(booking));

  return (
    <Card isFlush>
      <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
      <Touchable onPress={openBooking} style={styles.summary}>
        <Row wrap justify="space-between" align="flex-start">
          <Stack style={styles.names}>
            <Text variant="row">{booking.field.name}</Text>
            <Text variant="detail" color="muted">
              {booking.field.complex.name}
            </Text>
          </Stack>
          <Pill {...pill} />
        </Row>
        <InfoStrip
          items={[
            { icon: 'calendar-blank-outline', label: formatPeriod(booking) },
          ]}
        />
      </Touchable>
      <Row wrap justify="space-between" style={styles.footer}>
        <Stack accessible>
          <Text variant="detail" color="muted">
            {keyAmount.label}
          </Text>
          <Text variant="section">
            {formatMoney(keyAmount.amount, booking.currency)}
          </Text>
        </Stack>
        <CardAction booking={booking} onOpen={openBooking} />
      </Row>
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
  // The status wraps under the names when it would leave them less than `flexBasis`.
  names: { flexGrow: 1, flexBasis: 112 },
});
