import { useState } from 'react';
import {
  ActionBar,
  Button,
  Card,
  OptionCard,
  Photo,
  ScreenBody,
  Stack,
} from '../../../components';
import { createStylesHook, radii, spacing } from '../../../theme';
import { formatMoney } from '../../../utils/money';
import { BookingTitle } from '../../bookings/components/BookingTitle';
import { CancellationTerms } from '../../bookings/components/CancellationTerms';
import { PriceBreakdown } from '../../bookings/components/PriceBreakdown';
import { BookingTeamPicker } from '../../teams/components/BookingTeamPicker';
import { usePayBooking } from '../usePayment';

/** A deposit of 100% leaves one option. */
function listPaymentOptions({ total, depositDue, depositPct, currency }) {
  const depositOption = {
    kind: 'deposit',
    amount: depositDue,
    title: `Pay the ${depositPct}% deposit`,
    subtitle: `${formatMoney(total - depositDue, currency)} later, in the app or at the venue`,
    actionLabel: 'Pay deposit',
  };
  const fullOption = {
    kind: 'full',
    amount: total,
    title: 'Pay in full',
    subtitle: 'Nothing to pay on the day',
    actionLabel: 'Pay in full',
  };
  return depositDue < total ? [depositOption, fullOption] : [fullOption];
}

export function CheckoutForm({ booking, onPaymentError }) {
  const styles = useStyles();
  const { field, currency } = booking;
  const options = listPaymentOptions(booking);
  const [kind, setKind] = useState(options[0].kind);
  const [payBooking, isPaying] = usePayBooking(booking.id, onPaymentError);
  const selectedOption = options.find(option => option.kind === kind);
  return (
    <>
      <ScreenBody>
        <Photo
          image={field.photos[0]}
          fallbackKey={field.id}
          style={styles.photo}
        >
          <Stack style={styles.title}>
            <BookingTitle booking={booking} />
          </Stack>
        </Photo>
        <Card>
          <PriceBreakdown booking={booking} />
        </Card>
        <Stack gap="md" role="radiogroup" aria-label="How to pay">
          {options.map(option => (
            <OptionCard
              key={option.kind}
              title={option.title}
              subtitle={option.subtitle}
              trailingText={formatMoney(option.amount, currency)}
              isSelected={option === selectedOption}
              onPress={() => setKind(option.kind)}
            />
          ))}
        </Stack>
        <CancellationTerms booking={booking} />
        <BookingTeamPicker booking={booking} />
      </ScreenBody>
      <ActionBar
        caption="Due now"
        value={formatMoney(selectedOption.amount, currency)}
      >
        <Button
          requiresNetwork
          icon="lock"
          label={selectedOption.actionLabel}
          isLoading={isPaying}
          onPress={() => payBooking(kind)}
        />
      </ActionBar>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  photo: { paddingTop: 56, borderRadius: radii.xl },
  title: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.overlay,
  },
}));
