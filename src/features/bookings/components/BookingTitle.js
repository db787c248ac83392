import { Stack, Text } from '../../../components';
import { formatPeriod } from '../../../utils/time';
import { formatFieldName } from '../../fields/fieldLabels';

/** The field and the period, for a dark background. */
export function BookingTitle({ booking, variant = 'section' }) {
  return (
    <Stack>
      <Text variant={variant} color="onDark" role="heading">
        {formatFieldName(booking.field)}
      </Text>
      <Text color="onDark">{formatPeriod(booking)}</Text>
    </Stack>
  );
}
