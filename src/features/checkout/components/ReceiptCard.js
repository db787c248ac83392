import { AmountRow, Button, Card, Stack, Text } from '../../../components';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import { createStylesHook, spacing } from '../../../theme';
import { formatDate, formatTime } from '../../../utils/time';
import { BookingTitle } from '../../bookings/components/BookingTitle';
import { listReceiptRows } from '../receiptRows';

export function ReceiptCard({ booking, payment }) {
  const styles = useStyles();
  const { links } = useServices();
  const [openProcessorReceipt] = useAsyncAction(() =>
    links.openUrl(payment.receiptUrl),
  );
  const { currency } = booking;
  return (
    <Card isFlush>
      <Stack gap="xs" style={styles.band}>
        <Text variant="caption" color="primary" selectable>
          Booking {booking.reference}
        </Text>
        <BookingTitle booking={booking} />
      </Stack>
      <Stack gap="md" style={styles.body}>
        {listReceiptRows(booking, payment).map(row => (
          <AmountRow key={row.label} currency={currency} {...row} />
        ))}
        <Text variant="detail" color="muted">
          Paid on {formatDate(payment.approvedAt, 'd MMM yyyy')} at{' '}
          {formatTime(payment.approvedAt)}
        </Text>
        {payment.receiptUrl && (
          <Button
            isCompact
            requiresNetwork
            variant="secondary"
            icon="open-in-new"
            label="Card receipt"
            onPress={openProcessorReceipt}
          />
        )}
      </Stack>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  band: {
    padding: spacing.lg,
    borderBottomWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.inverse,
  },
  body: { padding: spacing.lg },
}));
