import { AmountRow } from '../../../components';

/** What a cancellation gives back. */
export function RepaymentRows({ refundAmount, owedByVenueAmount, currency }) {
  return (
    <>
      <AmountRow
        label="Refunded through the app"
        amount={refundAmount}
        currency={currency}
      />
      {owedByVenueAmount > 0 && (
        <AmountRow
          label="Paid at the venue: you return it"
          amount={owedByVenueAmount}
          currency={currency}
          color="warning"
        />
      )}
    </>
  );
}
