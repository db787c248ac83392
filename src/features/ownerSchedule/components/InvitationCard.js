import {
  AmountRow,
  Card,
  IconTile,
  InfoStrip,
  Row,
  Stack,
  Text,
} from '../../../components';
import { formatCount, joinDetails } from '../../../utils/text';
import { formatDate, formatPeriod } from '../../../utils/time';

export function InvitationCard({ invitation }) {
  const { nextBooking, bookingCount, isWeekly, customerName } = invitation;
  const { field, start, total } = nextBooking;
  const countText = formatCount(bookingCount, 'booking');
  const items = [
    { icon: 'calendar-blank-outline', label: formatPeriod(nextBooking) },
    bookingCount > 1 && {
      icon: 'repeat',
      label: isWeekly
        ? `Every ${formatDate(start, 'EEEE')} · ${countText}`
        : countText,
    },
    { icon: 'account-outline', label: `In the name of ${customerName}` },
  ];
  return (
    <Card>
      <Row gap="md">
        <IconTile isRound icon="stadium-variant" size={48} />
        <Stack fill>
          <Text variant="heading">{field.complex.name}</Text>
          <Text color="muted">
            {joinDetails(field.name, field.complex.address)}
          </Text>
        </Stack>
      </Row>
      <InfoStrip items={items.filter(Boolean)} />
      <AmountRow
        isTotal
        label={bookingCount > 1 ? 'Price of the next one' : 'Price'}
        amount={total}
        currency={field.currency}
      />
    </Card>
  );
}
