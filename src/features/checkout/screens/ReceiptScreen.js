import {
  Button,
  Confetti,
  EmptyState,
  FormFooter,
  QueryState,
  SavedAtNote,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../../components';
import { useSavedBooking } from '../../bookings/useSavedBookings';
import { BookingMatchCard } from '../../matches/components/BookingMatchCard';
import { ReceiptCard } from '../components/ReceiptCard';
import { ReceiptHeadline } from '../components/ReceiptHeadline';
import { ReceiptTiles } from '../components/ReceiptTiles';

/** `isNew` marks the receipt that ends a payment. */
export function ReceiptScreen({ navigation, route }) {
  const { bookingId, paymentId, isNew } = route.params;
  const query = useSavedBooking(bookingId);

  function renderReceipt(booking) {
    const payment = booking.payments.find(
      ({ id, approvedAt }) => id === paymentId && approvedAt,
    );
    if (!payment) {
      return (
        <EmptyState
          icon="receipt-text-outline"
          tone="neutral"
          title="No receipt yet"
          message="The receipt appears here once the payment is confirmed."
        />
      );
    }
    return (
      <>
        <ScreenBody onRefresh={query.refetch}>
          <ReceiptHeadline booking={booking} payment={payment} isNew={isNew} />
          <ReceiptCard booking={booking} payment={payment} />
          <ReceiptTiles booking={booking} />
          <BookingMatchCard booking={booking} />
          <SavedAtNote query={query} />
        </ScreenBody>
        <FormFooter>
          <Button
            label="View booking"
            onPress={() => navigation.popTo('BookingDetail', { bookingId })}
          />
        </FormFooter>
        {isNew && booking.status === 'confirmed' && <Confetti />}
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Receipt" />
      <QueryState query={query}>{renderReceipt}</QueryState>
    </Screen>
  );
}
