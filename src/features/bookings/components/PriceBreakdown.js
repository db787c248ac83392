import { differenceInHours } from 'date-fns';
import { AmountRow } from '../../../components';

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

/** The rows from the base price to the total. */
export function PriceBreakdown({ booking }) {
  const { basePrice, price, fee, total, currency } = booking;
  const hourCount = differenceInHours(booking.end, booking.start);
  return (
    <>
      {price !== basePrice && (
        <>
          <AmountRow
            label="Base price"
            amount={basePrice}
            currency={currency}
          />
          <AmountRow
            isSigned
            label={getAdjustmentLabel(booking, hourCount)}
            amount={price - basePrice}
            currency={currency}
          />
        </>
      )}
      <AmountRow
        label={`Field price (${hourCount} h)`}
        amount={price}
        currency={currency}
      />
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
