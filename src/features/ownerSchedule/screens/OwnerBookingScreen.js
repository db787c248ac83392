import { useGetOwnerBookingQuery } from '../../../api';
import {
  Notice,
  QueryState,
  SavedAtNote,
  Screen,
  ScreenBody,
  ScreenHeader,
  SectionHeader,
} from '../../../components';
import { useSavedQuery } from '../../../hooks/useSavedQuery';
import { BookingActions } from '../components/BookingActions';
import { BookingSummaryCard } from '../components/BookingSummaryCard';
import { PaymentsCard } from '../components/PaymentsCard';
import { VenuePaymentBar } from '../components/VenuePaymentBar';

const RELEASE_MESSAGES = {
  cancelled_by_player: 'The player cancelled this booking.',
  cancelled_by_owner: 'The venue cancelled this booking.',
  refunded_at_processor:
    'This booking was cancelled because its payment was refunded.',
};

export function OwnerBookingScreen({ route }) {
  const { bookingId } = route.params;
  const query = useSavedQuery(
    `ownerBooking:${bookingId}`,
    useGetOwnerBookingQuery({ bookingId }),
  );
  return (
    <Screen>
      <ScreenHeader title="Booking" subtitle={query.currentData?.reference} />
      <QueryState query={query}>
        {booking => (
          <>
            <ScreenBody onRefresh={query.refetch}>
              <Notice
                tone="neutral"
                message={RELEASE_MESSAGES[booking.releaseReason]}
              />
              <BookingSummaryCard booking={booking} />
              <SectionHeader title="Payments" icon="cash-multiple" />
              <PaymentsCard booking={booking} />
              <BookingActions booking={booking} />
              <SavedAtNote query={query} />
            </ScreenBody>
            <VenuePaymentBar booking={booking} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
