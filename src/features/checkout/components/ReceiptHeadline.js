import { View } from 'react-native';
import { Icon, IconTile, Stack, Text } from '../../../components';
import { createStylesHook, radii, spacing } from '../../../theme';
import { formatMoney } from '../../../utils/money';

const BADGE_SIZE = 84;
const SECURING_KINDS = ['deposit', 'full', 'half'];

function getHeadline(booking, payment, isNew) {
  const amount = formatMoney(payment.amount, payment.currency);
  if (payment.status === 'refunded') {
    const cause =
      booking.status === 'cancelled' || payment.kind === 'half'
        ? "The slot isn't booked for you"
        : 'The booking was already paid';
    return {
      title: 'Payment refunded',
      message: isNew
        ? `${cause}, so ${amount} goes back to your card.`
        : `${amount} was refunded in full.`,
    };
  }
  if (
    isNew &&
    booking.status === 'confirmed' &&
    SECURING_KINDS.includes(payment.kind)
  ) {
    return {
      title: "You're booked",
      message: 'Payment confirmed. The slot is yours.',
    };
  }
  const waitingNote =
    booking.status === 'pending_payment'
      ? ' The field is booked once the other team has paid its half.'
      : '';
  return {
    title: 'Payment confirmed',
    message: `You paid ${amount}.${waitingNote}`,
  };
}

export function ReceiptHeadline({ booking, payment, isNew }) {
  const styles = useStyles();
  const { title, message } = getHeadline(booking, payment, isNew);
  return (
    <Stack gap="md" align="center" style={styles.container}>
      {payment.status === 'refunded' ? (
        <IconTile isRound icon="cash-refund" tone="warning" size={BADGE_SIZE} />
      ) : (
        <View style={styles.badge}>
          <Icon name="check-bold" size={44} color="onPrimary" />
        </View>
      )}
      <Stack gap="xs">
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Stack>
    </Stack>
  );
}

const useStyles = createStylesHook(colors => ({
  container: { paddingBottom: spacing.sm },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
