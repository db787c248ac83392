import { differenceInHours } from 'date-fns';
import { AmountRow, Stack } from '../../../components';
import { createStylesHook, spacing } from '../../../theme';

function getAdjustmentLabel({ source, basePrice, price }, hourCount) {
  if (!['checkout', 'challenge'].includes(source)) {
    return "Venue's adjustment";
  }
  const label = price > basePrice ? 'Peak price' : 'Off-peak price';
  // Each hour of a longer booking can have its own multiplier.
  return hourCount === 1
    ? `${label} (×${Number((price / basePrice).toFixed(2))})`
    : label;
}

/** The rows from the field price to the total. */
export function PriceBreakdown({ booking }) {
  const styles = useStyles();
  const { basePrice, price, fee, total, currency } = booking;
  const hourCount = differenceInHours(booking.end, booking.start);
  return (
    <>
      <AmountRow
        label={`Field price (${hourCount} h)`}
        amount={price}
        currency={currency}
      />
      {price !== basePrice && (
        <Stack gap="xs" style={styles.parts}>
          <AmountRow
            label="Base price"
            color="muted"
            amount={basePrice}
            currency={currency}
          />
          <AmountRow
            isSigned
            color="muted"
            label={getAdjustmentLabel(booking, hourCount)}
            amount={price - basePrice}
            currency={currency}
          />
        </Stack>
      )}
      {fee > 0 && (
        <AmountRow
          label={`Management fee (${booking.field.feePct}%)`}
          amount={fee}
          currency={currency}
        />
      )}
      <AmountRow isTotal label="Total" amount={total} currency={currency} />
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  parts: {
    paddingLeft: spacing.md,
    borderLeftWidth: 2,
    borderColor: colors.border,
  },
}));
