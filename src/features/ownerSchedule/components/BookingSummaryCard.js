import { Card, InfoStrip, Pill, Row, Stack, Text } from '../../../components';
import { formatDate, formatTime } from '../../../utils/time';
import { CallButton } from './CallButton';

const SOURCES = {
  checkout: { label: 'Booked in the app', icon: 'cellphone', tone: 'info' },
  challenge: { label: 'Challenge', icon: 'sword-cross', tone: 'info' },
  front_desk: { label: 'Front desk', icon: 'account', tone: 'violet' },
  fixture: { label: 'Tournament', icon: 'trophy', tone: 'violet' },
};
const STATUSES = {
  confirmed: { label: 'Confirmed', tone: 'success' },
  completed: { label: 'Played', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'error' },
};
const INVITATION_LABELS = {
  pending: 'invited',
  accepted: 'accepted',
  declined: 'declined',
};

function describeAccount({ username, invitationStatus }) {
  const statusLabel = INVITATION_LABELS[invitationStatus];
  return username && `@${username}${statusLabel ? ` (${statusLabel})` : ''}`;
}

export function BookingSummaryCard({ booking }) {
  const { customer, start, end, series } = booking;
  const contactLines = [customer.phone, describeAccount(customer)].filter(
    Boolean,
  );
  return (
    <Card>
      <Row gap="md">
        <Stack fill>
          <Text variant="heading">{customer.name}</Text>
          {contactLines.map(line => (
            <Text key={line} color="muted">
              {line}
            </Text>
          ))}
        </Stack>
        <CallButton customer={customer} />
      </Row>
      <InfoStrip
        items={[
          { icon: 'calendar-blank-outline', label: formatDate(start) },
          {
            icon: 'clock-outline',
            label: `${formatTime(start)}–${formatTime(end)}`,
          },
          { icon: 'soccer-field', label: booking.fieldName },
        ]}
      />
      <Row wrap>
        <Pill {...STATUSES[booking.status]} />
        <Pill {...SOURCES[booking.source]} />
        {booking.isWeekly && (
          <Pill
            icon="repeat"
            label={
              series
                ? `Weekly until ${formatDate(series.lastStart, 'd MMM yyyy')}`
                : 'Weekly'
            }
          />
        )}
      </Row>
    </Card>
  );
}
