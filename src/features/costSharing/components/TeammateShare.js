import { AmountRow, Notice } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { SplitHeader } from './SplitHeader';

function getShareNotice({ ownShare, booker, currency, isCancelled }) {
  const { outstandingAmount, payableAmount } = ownShare;
  const owedAmount = outstandingAmount - payableAmount;
  const owedText = formatMoney(Math.abs(owedAmount), currency);
  if (owedAmount < 0) {
    return {
      tone: 'info',
      message: `${booker.nickname} owes you ${owedText}. Settle it between you.`,
    };
  }
  if (owedAmount > 0) {
    const rest = payableAmount ? `the other ${owedText}` : owedText;
    return {
      tone: 'warning',
      icon: 'cash',
      message: `Give ${rest} straight to ${booker.nickname}, who marks it as received.`,
    };
  }
  if (payableAmount > 0) {
    return {
      tone: 'neutral',
      message: `Pay here, or give the cash to ${booker.nickname}. If the booking is cancelled, your card is refunded.`,
    };
  }
  return isCancelled
    ? {}
    : { tone: 'success', icon: 'check', message: "You're all paid up." };
}

/** A player's own share, when someone else booked. */
export function TeammateShare({ split }) {
  const { ownShare, booker, currency, isCancelled } = split;
  const rows = [
    { label: 'Your share', amount: ownShare.amount },
    {
      label: 'Paid in the app',
      amount: -(ownShare.paidAmount + ownShare.refundedAmount),
      color: 'success',
    },
    { label: 'Refunded to your card', amount: ownShare.refundedAmount },
    {
      label: `${ownShare.cashAmount > 0 ? 'Paid to' : 'Paid back by'} ${booker.nickname}`,
      amount: -ownShare.cashAmount,
      color: 'success',
    },
  ].filter(row => row.amount);
  return (
    <>
      <SplitHeader
        split={split}
        caption={
          isCancelled
            ? 'Your share is cancelled'
            : `Your share of ${formatMoney(split.amount, currency)}`
        }
        amount={ownShare.amount}
      >
        {rows.map(row => (
          <AmountRow key={row.label} currency={currency} {...row} />
        ))}
        <AmountRow
          isTotal={rows.length > 0}
          label={ownShare.outstandingAmount < 0 ? 'Owed to you' : 'Left to pay'}
          amount={Math.abs(ownShare.outstandingAmount)}
          currency={currency}
        />
      </SplitHeader>
      <Notice {...getShareNotice(split)} />
    </>
  );
}
