import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  useCancelOwnerBookingMutation,
  useEndBookingSeriesMutation,
} from '../../../api';
import { ConfirmSheet, ListRow, RowCard } from '../../../components';
import { formatCount } from '../../../utils/text';
import { formatDate } from '../../../utils/time';
import { RepaymentCard } from './RepaymentCard';

function describeNotice({ source, customer }) {
  return source === 'front_desk' && customer.invitationStatus !== 'accepted'
    ? `Kickslot can't notify ${customer.name}, so let them know yourself.`
    : "We'll tell the players.";
}

function CancellationSheet({ booking, effect, repayment, ...props }) {
  return (
    <ConfirmSheet
      isDestructive
      cancelLabel="Keep it"
      message={`${effect} ${describeNotice(booking)}`}
      {...props}
    >
      <RepaymentCard {...repayment} currency={booking.currency} />
    </ConfirmSheet>
  );
}

export function BookingActions({ booking }) {
  const { id: bookingId, customer, isWeekly, isChangeable, series } = booking;
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const [cancelBooking] = useCancelOwnerBookingMutation();
  const [endSeries] = useEndBookingSeriesMutation();
  const closeSheet = () => setOpenSheet(null);
  const dateText = formatDate(booking.start);
  const seriesCountText = formatCount(series?.bookingCount ?? 0, 'booking');
  const hasPayments = booking.onlinePaidAmount + booking.venuePaidAmount > 0;
  const cancellationLabel = hasPayments
    ? 'Cancel and refund'
    : 'Cancel booking';
  return (
    <>
      <RowCard>
        {isChangeable && (
          <ListRow
            icon="calendar-arrow-right"
            title="Move booking"
            subtitle="To another free slot, at the same price"
            onPress={() => navigation.navigate('MoveBooking', { booking })}
          />
        )}
        {booking.source === 'front_desk' && (
          <ListRow
            icon="account-edit-outline"
            title="Edit customer"
            subtitle="Name, phone and username"
            onPress={() =>
              navigation.navigate('EditCustomer', { bookingId, customer })
            }
          />
        )}
        {isChangeable && (
          <ListRow
            icon="calendar-remove-outline"
            tone="error"
            title={isWeekly ? 'Skip this date' : 'Cancel booking'}
            subtitle={
              isWeekly
                ? 'The other weeks stay'
                : hasPayments && 'With a full refund'
            }
            onPress={() => setOpenSheet('cancel')}
          />
        )}
        {series && (
          <ListRow
            icon="repeat-off"
            tone="error"
            title="End the series"
            subtitle={`Cancels ${seriesCountText} from ${dateText} on`}
            onPress={() => setOpenSheet('endSeries')}
          />
        )}
      </RowCard>
      <CancellationSheet
        booking={booking}
        isVisible={openSheet === 'cancel'}
        title={isWeekly ? `Skip ${dateText}?` : 'Cancel this booking?'}
        effect={
          hasPayments
            ? 'The slot becomes free, and everything paid goes back.'
            : 'The slot becomes free.'
        }
        repayment={{
          refundAmount: booking.onlinePaidAmount,
          owedByVenueAmount: booking.venuePaidAmount,
        }}
        confirmLabel={isWeekly ? 'Skip date' : cancellationLabel}
        onConfirm={() => cancelBooking({ bookingId }).unwrap()}
        onClose={closeSheet}
      />
      <CancellationSheet
        booking={booking}
        isVisible={openSheet === 'endSeries'}
        title="End this weekly booking?"
        effect={`This cancels ${seriesCountText} from ${dateText} on. Earlier weeks stay.`}
        repayment={series}
        confirmLabel="End series"
        onConfirm={() => endSeries({ bookingId }).unwrap()}
        onClose={closeSheet}
      />
    </>
  );
}
