import { ListRow, RowCard } from '../../../components';
import { usePhoneCall } from '../../../hooks/usePhoneCall';
import { useDirections } from '../useDirections';

export function VenueCard({ complex }) {
  const openDirections = useDirections(complex.location);
  const callVenue = usePhoneCall(complex.phone);
  return (
    <RowCard>
      <ListRow
        icon="directions"
        title="Directions"
        subtitle={complex.address}
        onPress={openDirections}
      />
      {complex.phone ? (
        <ListRow
          icon="phone-outline"
          title="Call the venue"
          subtitle={complex.phone}
          onPress={callVenue}
        />
      ) : null}
    </RowCard>
  );
}
