import { Stack, Text } from '../../../components';
import { formatPeriod } from '../../../utils/time';

/** The field, its complex and the period, for a dark background. */
export function BookingTitle({ booking, variant = 'section' }) {
  return (
    <Stack>
      <Text variant={variant} color="onDark" role="heading">
        {booking.field.name}
      </Text>
      <Text color="onDark">{booking.field.complex.name}</Text>
      <Text variant="row" color="onDark">
        {formatPeriod(booking)}
      </Text>
    </Stack>
  );
}
