import { Card, ListRow, Stack } from '../../../components';
import { usePhoneCall } from '../../../hooks/usePhoneCall';
import { useDirections } from '../useDirections';

export function VenueCard({ complex }) {
  const openDirections = useDirections(complex.location);
  const callVenue = usePhoneCall(complex.phone);
  return (
    <Card>
      <Stack>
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
      </Stack>
    </Card>
  );
}
