import { useNavigation } from '@react-navigation/native';
import { IconButton, ListRow, RowCard } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { formatDate, formatTime } from '../../../utils/time';
import { FORMAT_LABELS, SURFACE_LABELS } from '../../fields/fieldLabels';
import { useDirections } from '../../fields/useDirections';
import { MatchCalendarRow } from '../../rebooking/components/MatchCalendarRow';
import { getVenueLabel } from '../matchLabels';

function DirectionsButton({ location }) {
  const openDirections = useDirections(location);
  return (
    <IconButton icon="directions" label="Directions" onPress={openDirections} />
  );
}

export function MatchDetailsSection({ match }) {
  const navigation = useNavigation();
  const { start, end, field, bookingId } = match;
  return (
    <RowCard>
      <ListRow
        icon="clock-outline"
        title={start ? formatDate(start, 'EEEE d MMMM') : 'Date to be set'}
        subtitle={joinDetails(
          start && `${formatTime(start)}–${formatTime(end)}`,
          field && FORMAT_LABELS[field.format],
          field && SURFACE_LABELS[field.surface],
        )}
      />
      <ListRow
        icon="map-marker"
        title={getVenueLabel(match)}
        subtitle={field?.complex.address}
        trailing={
          field && <DirectionsButton location={field.complex.location} />
        }
      />
      <MatchCalendarRow match={match} />
      {match.canViewBooking && (
        <ListRow
          icon="receipt-text-outline"
          title="Booking and payments"
          onPress={() => navigation.navigate('BookingDetail', { bookingId })}
        />
      )}
    </RowCard>
  );
}
