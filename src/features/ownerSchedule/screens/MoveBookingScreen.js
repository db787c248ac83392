import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useMoveOwnerBookingMutation } from '../../../api';
import { Screen, ScreenHeader } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { showToast } from '../../../store/toastSlice';
import { formatDateTime, getDatePart } from '../../../utils/time';
import { DateButton } from '../components/DateButton';
import { MoveTargetPicker } from '../components/MoveTargetPicker';
import { ScheduleLoader } from '../components/ScheduleLoader';
import { toSlotRequest } from '../slots';

export function MoveBookingScreen({ navigation, route }) {
  const { booking } = route.params;
  const dispatch = useDispatch();
  const [date, setDate] = useState(getDatePart(booking.start));
  const [moveBooking] = useMoveOwnerBookingMutation();
  const [moveToSlot, isMoving] = useAsyncAction(async slot => {
    await moveBooking({
      bookingId: booking.id,
      reservationSlot: toSlotRequest(slot),
    }).unwrap();
    dispatch(showToast('Booking moved.'));
    navigation.goBack();
  });
  return (
    <Screen>
      <ScreenHeader
        title={`Move ${booking.customer.name}`}
        subtitle={`From ${formatDateTime(booking.start)}`}
      >
        <DateButton value={date} onChange={setDate} />
      </ScreenHeader>
      <ScheduleLoader
        complexId={booking.complexId}
        date={date}
        onDateChange={setDate}
      >
        {(schedule, refetch) => (
          <MoveTargetPicker
            booking={booking}
            schedule={schedule}
            isMoving={isMoving}
            onMove={moveToSlot}
            onRefresh={refetch}
          />
        )}
      </ScheduleLoader>
    </Screen>
  );
}
