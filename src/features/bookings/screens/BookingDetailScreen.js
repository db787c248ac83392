import {
  ActionBar,
  AmountRow,
  Card,
  Notice,
  Photo,
  PhotoScreenBody,
  Pill,
  QueryState,
  SavedAtNote,
  Screen,
  ScreenHeader,
  Stack,
  Text,
  useTopInset,
} from '../../../components';
import { createStylesHook, radii, spacing } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { useAccount } from '../../account/useAccount';
import { BookingChallengeCard } from '../../challenges/components/BookingChallengeCard';
import { usePaymentRefresh } from '../../checkout/usePayment';
import { BookingSplitCard } from '../../costSharing/components/CostSplitRow';
import { VenueCard } from '../../fields/components/VenueCard';
import { formatFieldName } from '../../fields/fieldLabels';
import { BookingMatchCard } from '../../matches/components/BookingMatchCard';
import { BookAgainButton } from '../../rebooking/components/BookAgainButton';
import {
  findPendingPayment,
  getKeyAmount,
  getPaymentAction,
  hasBalance,
} from '../bookingAmounts';
import { BOOKING_STATUS_PILLS, getBookingNote } from '../bookingLabels';
import { BookingCancellation } from '../components/BookingCancellation';
import { BookingTitle } from '../components/BookingTitle';
import { PayButton } from '../components/PayButton';
import { PaymentHistory } from '../components/PaymentHistory';
import { PriceBreakdown } from '../components/PriceBreakdown';
import { useSavedBooking } from '../useSavedBookings';

// Clears the back button, and shows some of the photo.
const HERO_TOP_PADDING = 112;

function BookingHero({ booking }) {
  const styles = useStyles();
  const paddingTop = useTopInset() + HERO_TOP_PADDING;
  const { field } = booking;
  return (
    <Photo
      hasScrim
      size="detail"
      image={field.photos[0]}
      fallbackKey={field.id}
      style={{ paddingTop }}
    >
      <Stack gap="sm" align="flex-start" style={styles.heroContent}>
        <Pill {...BOOKING_STATUS_PILLS[booking.status]} />
        <BookingTitle booking={booking} variant="heading" />
      </Stack>
    </Photo>
  );
}

function PriceCard({ booking }) {
  const { paidAmount, balance, currency } = booking;
  const isBooker = useAccount().id === booking.bookerId;
  return (
    <Card>
      <Text variant="caption" color="accent" selectable>
        Booking {booking.reference}
      </Text>
      <PriceBreakdown booking={booking} />
      {hasBalance(booking) && (
        <>
          <AmountRow
            label="Paid so far"
            amount={paidAmount}
            currency={currency}
            color="success"
          />
          <AmountRow
            label={isBooker ? 'Left to pay' : 'Left on the booking'}
            amount={balance}
            currency={currency}
          />
        </>
      )}
    </Card>
  );
}

function PaymentBar({ booking }) {
  const action = getPaymentAction(booking);
  const { label, amount } = getKeyAmount(booking);
  return (
    action && (
      <ActionBar caption={label} value={formatMoney(amount, booking.currency)}>
        <PayButton bookingId={booking.id} {...action} />
      </ActionBar>
    )
  );
}

export function BookingDetailScreen({ route }) {
  const styles = useStyles();
  const query = useSavedBooking(route.params.bookingId);
  const booking = query.currentData;
  usePaymentRefresh(booking && findPendingPayment(booking));

  if (!booking) {
    return (
      <Screen>
        <ScreenHeader title="Booking" />
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  // A cancelled booking shows its refund above its price.
  const isCancelled = booking.status === 'cancelled';
  return (
    <Screen isEdgeToEdge>
      <PhotoScreenBody
        title={formatFieldName(booking.field)}
        onRefresh={query.refetch}
      >
        <BookingHero booking={booking} />
        <Stack gap="md" style={styles.sheet}>
          <Notice tone="neutral" message={getBookingNote(booking)} />
          {booking.owedByVenueAmount > 0 && (
            <Notice
              tone="warning"
              message={`The venue owes you the ${formatMoney(booking.owedByVenueAmount, booking.currency)} paid there.`}
            />
          )}
          <BookAgainButton
            booking={booking}
            variant={getPaymentAction(booking) ? 'secondary' : 'primary'}
          />
          <BookingChallengeCard booking={booking} />
          <BookingMatchCard booking={booking} />
          <BookingSplitCard booking={booking} />
          {isCancelled && <PaymentHistory booking={booking} />}
          <PriceCard booking={booking} />
          {!isCancelled && <PaymentHistory booking={booking} />}
          <VenueCard complex={booking.field.complex} />
          <BookingCancellation booking={booking} />
          <SavedAtNote query={query} />
        </Stack>
      </PhotoScreenBody>
      <PaymentBar booking={booking} />
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  heroContent: { paddingHorizontal: spacing.lg, paddingBottom: 40 },
  sheet: {
    marginTop: -(radii.xxl + spacing.md),
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    backgroundColor: colors.background,
  },
}));
