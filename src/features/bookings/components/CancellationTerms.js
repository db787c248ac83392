import { Icon, Row, Stack, Text } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { formatDate, formatTime } from '../../../utils/time';

function formatTerms(booking) {
  const { refundDeadline, depositDue, currency } = booking;
  if (depositDue === 0 || refundDeadline === booking.start) {
    return 'Cancel any time before the start for a full refund.';
  }
  if (booking.source === 'challenge' && !booking.isFullyRefundable) {
    return "This slot starts within 24 hours. If you cancel, the deposit is kept from your team's half.";
  }
  return booking.isFullyRefundable
    ? `Cancel before ${formatDate(refundDeadline)}, ${formatTime(refundDeadline)} for a full refund. After that the deposit is kept.`
    : `This slot starts within 24 hours. If you cancel, the ${formatMoney(depositDue, currency)} deposit is kept.`;
}

export function CancellationTerms({ booking }) {
  const isFree = booking.isFullyRefundable || booking.depositDue === 0;
  return (
    <Row align="flex-start">
      <Icon
        name={isFree ? 'shield-check' : 'shield-alert'}
        color={isFree ? 'success' : 'warning'}
      />
      <Stack fill>
        <Text variant="detail" color="muted">
          {formatTerms(booking)}
        </Text>
      </Stack>
    </Row>
  );
}
