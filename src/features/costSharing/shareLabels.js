import { formatMoney } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';

/** What the booker of a cancelled booking still owes the teammates. */
export const getAmountToReturn = ({ shares }) =>
  shares.reduce((sum, share) => sum - share.outstandingAmount, 0);

export const countPaidShares = shares =>
  shares.filter(share => share.outstandingAmount <= 0).length;

/** Whether `share` has cash to record or a record to undo. */
export const hasCashAction = share =>
  Boolean(share.outstandingAmount || share.cashAmount);

/** The teammates who have a share in the current split. */
export const listCurrentShares = split =>
  split.shares.filter(share => share.amount > 0);

/** Props of the Pill that tells the booker where a teammate's share stands. */
export function getSharePill(
  { outstandingAmount, paidAmount, refundedAmount, cashAmount },
  { currency },
) {
  const amount = formatMoney(Math.abs(outstandingAmount), currency);
  if (outstandingAmount > 0) {
    return { label: `Owes ${amount}`, tone: 'warning' };
  }
  if (outstandingAmount < 0) {
    return { label: `You owe ${amount}`, tone: 'info' };
  }
  if (paidAmount + cashAmount === 0) {
    return {
      label: refundedAmount > 0 ? 'Refunded' : 'Settled',
      tone: 'neutral',
    };
  }
  return { label: 'Paid', tone: 'success', icon: 'check' };
}

/** "€23.14 share · €20.00 paid in the app · €3.14 paid in cash" */
export function describeShare(
  { amount, paidAmount, refundedAmount, cashAmount },
  currency,
) {
  const formatPart = (part, suffix) =>
    part === amount ? suffix : `${formatMoney(part, currency)} ${suffix}`;
  return joinDetails(
    amount ? `${formatMoney(amount, currency)} share` : 'No share',
    paidAmount > 0 && formatPart(paidAmount, 'paid in the app'),
    refundedAmount > 0 && formatPart(refundedAmount, 'refunded'),
    cashAmount > 0 && formatPart(cashAmount, 'paid in cash'),
    cashAmount < 0 && `${formatMoney(-cashAmount, currency)} paid back`,
  );
}

function summarizeTeammateShares(split) {
  if (split.isCancelled) {
    const owedAmount = getAmountToReturn(split);
    return owedAmount > 0
      ? `Cancelled. You have ${formatMoney(owedAmount, split.currency)} to give back`
      : 'Cancelled. Nothing left to settle';
  }
  if (!split.isRequested) {
    return 'Ask each player for their share';
  }
  const shares = listCurrentShares(split);
  return shares.length > 0
    ? `${countPaidShares(shares)} of ${formatCount(shares.length, 'teammate')} paid`
    : 'Nobody else has a share';
}

/** One line on where the split stands for the user. */
export function summarizeSplit(split) {
  const { isBooker, ownShare, currency } = split;
  if (isBooker) {
    return summarizeTeammateShares(split);
  }
  const amount = formatMoney(Math.abs(ownShare.outstandingAmount), currency);
  if (ownShare.outstandingAmount < 0) {
    return `${split.booker.nickname} owes you ${amount}`;
  }
  return ownShare.outstandingAmount
    ? `${amount} left to pay`
    : 'Nothing left to pay';
}
