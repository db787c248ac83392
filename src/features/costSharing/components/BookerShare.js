import { AmountRow, Card, SectionHeader } from '../../../components';

/** The booker's own share, less what they have paid, plus the cash that they hold. */
export function BookerShare({ split: { ownShare, currency } }) {
  const { amount, outstandingAmount, paidAmount, cashAmount } = ownShare;
  return (
    <>
      <SectionHeader icon="wallet-outline" title="Your balance" />
      <Card>
        <AmountRow label="Your share" amount={amount} currency={currency} />
        {paidAmount > 0 && (
          <AmountRow
            label="You have paid"
            color="success"
            amount={-paidAmount}
            currency={currency}
          />
        )}
        {cashAmount !== 0 && (
          <AmountRow
            isSigned
            label={cashAmount < 0 ? 'Cash you received' : 'Cash you gave back'}
            amount={-cashAmount}
            currency={currency}
          />
        )}
        <AmountRow
          isTotal
          label={outstandingAmount < 0 ? 'Owed to you' : 'Left for you to pay'}
          amount={Math.abs(outstandingAmount)}
          currency={currency}
        />
      </Card>
    </>
  );
}
