import { useNavigation } from '@react-navigation/native';
import { Card, SectionHeader } from '../../../components';
import { BookingCard } from './BookingCard';
import { NoBookings } from './NoBookings';

const MAX_CARD_COUNT = 2;

/** An interrupted payment comes first, since its hold is running out. */
function selectShownBookings(bookings) {
  const isUnpaid = booking => booking.status === 'pending_payment';
  return [
    ...bookings.filter(isUnpaid),
    ...bookings.filter(booking => !isUnpaid(booking)),
  ].slice(0, MAX_CARD_COUNT);
}

export function UpcomingBookingsSection({
  upcomingBookings,
  nextMatchBookingId,
}) {
  const navigation = useNavigation();
  // Home already shows the next match's booking as that match.
  const bookings = selectShownBookings(
    upcomingBookings.filter(({ id }) => id !== nextMatchBookingId),
  );
  if (upcomingBookings.length > 0 && bookings.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        icon="ticket-confirmation"
        title="Your bookings"
        actionLabel="See all"
        onAction={() => navigation.navigate('Bookings')}
      />
      {bookings.length ? (
        bookings.map(booking => (
          <BookingCard key={booking.id} booking={booking} />
        ))
      ) : (
        <Card isFlush>
          <NoBookings />
        </Card>
      )}
    </>
  );
}
