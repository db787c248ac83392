import { AmountRow, Card, Text } from '../../../components';
import { formatMoney } from '../../../utils/money';

function Note({ children }) {
  return (
    <Text variant="detail" color="muted">
      {children}
    </Text>
  );
}

function OwnRefund({ quote }) {
  const { refundAmount, keptAmount, currency } = quote;
  if (refundAmount + keptAmount === 0) {
    return <Text>You paid nothing in the app, and cancelling is free.</Text>;
  }
  return (
    <>
      <AmountRow
        label="Paid in the app"
        amount={refundAmount + keptAmount}
        currency={currency}
      />
      {keptAmount > 0 && (
        <AmountRow
          label="Deposit kept"
          amount={-keptAmount}
          currency={currency}
          color="error"
        />
      )}
      <AmountRow
        isTotal
        label="Refund"
        amount={refundAmount}
        currency={currency}
      />
      {refundAmount > 0 && <Note>It returns to the card that paid.</Note>}
    </>
  );
}

/** What a cancellation returns, and to whom. */
export function RefundQuote({ quote }) {
  const {
    opponentRefundAmount,
    teammateRefundAmount,
    owedByVenueAmount,
    currency,
  } = quote;
  return (
    <Card>
      <OwnRefund quote={quote} />
      {opponentRefundAmount > 0 && (
        <Note>
          The other team gets its {formatMoney(opponentRefundAmount, currency)}{' '}
          back.
        </Note>
      )}
      {teammateRefundAmount > 0 && (
        <Note>
          Your teammates get {formatMoney(teammateRefundAmount, currency)} of
          their shares back, each to their own card.
        </Note>
      )}
      {owedByVenueAmount > 0 && (
        <AmountRow
          label="Owed to you by the venue"
          amount={owedByVenueAmount}
          currency={currency}
        />
      )}
    </Card>
  );
}
