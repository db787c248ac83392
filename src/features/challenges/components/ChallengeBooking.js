import { useNavigation } from '@react-navigation/native';
import { useGetBookingQuery } from '../../../api';
import { Button } from '../../../components';
import { BookingCancellation } from '../../bookings/components/BookingCancellation';

/** For a captain of a confirmed challenge: its booking, and the booking's own cancellation. */
export function ChallengeBooking({ bookingId }) {
  const navigation = useNavigation();
  const booking = useGetBookingQuery({ bookingId }).currentData;
  return (
    <>
      <Button
        variant="secondary"
        label="Booking and receipt"
        onPress={() => navigation.navigate('BookingDetail', { bookingId })}
      />
      {booking && <BookingCancellation booking={booking} />}
    </>
  );
}
