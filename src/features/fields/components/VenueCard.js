import { Card, ListRow, Stack } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePhoneCall } from '../../../hooks/usePhoneCall';
import { useServices } from '../../../services/ServicesContext';

export function VenueCard({ complex }) {
  const { links } = useServices();
  const [openDirections] = useAsyncAction(() =>
    links.openDirections(complex.location),
  );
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
