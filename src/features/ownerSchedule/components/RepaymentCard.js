import { AmountRow, Card } from '../../../components';

/** What a cancellation gives back. It renders nothing if nothing was paid. */
export function RepaymentCard({ refundAmount, owedByVenueAmount, currency }) {
  if (!refundAmount && !owedByVenueAmount) {
    return null;
  }
  return (
    <Card>
      {refundAmount > 0 && (
        <AmountRow
          label="Refunded in the app"
          amount={refundAmount}
          currency={currency}
        />
      )}
      {owedByVenueAmount > 0 && (
        <AmountRow
          label="For you to return at the venue"
          amount={owedByVenueAmount}
          currency={currency}
          color="warning"
        />
      )}
    </Card>
  );
}
