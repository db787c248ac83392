import { AmountRow } from '../../../components';

/** The rows from a slot's `price` to the user's `halfAmount`. */
export function HalfBreakdown({ price, fee, halfAmount, currency }) {
  return (
    <>
      <AmountRow label="Field price" amount={price} currency={currency} />
      <AmountRow label="Management fee" amount={fee} currency={currency} />
      <AmountRow
        label="Other team's half"
        amount={halfAmount - price - fee}
        currency={currency}
      />
      <AmountRow
        isTotal
        label="Your team's half"
        amount={halfAmount}
        currency={currency}
      />
    </>
  );
}
