import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';

export const countPaidShares = shares =>
  shares.filter(share => share.outstandingAmount <= 0).length;

/** The teammates who have a share in the current split. */
export const listCurrentShares = split =>
  split.shares.filter(share => share.amount > 0);

/** Props of the Pill that tells the booker where a teammate's share stands. */
export function getSharePill(
  { outstandingAmount, paidAmount, cashAmount },
  { currency, isCancelled },
) {
  const amount = formatMoney(Math.abs(outstandingAmount), currency);
  if (outstandingAmount > 0) {
    return { label: `Owes ${amount}`, tone: 'warning' };
  }
  if (outstandingAmount < 0) {
    return { label: `You owe ${amount}`, tone: 'info' };
  }
  if (isCancelled || paidAmount + cashAmount === 0) {
    return { label: 'Settled', tone: 'neutral' };
  }
  return { label: 'Paid', tone: 'success', icon: 'check' };
}

/** "€23.14 · €20.00 in the app · €3.14 in cash" */
export function describeShare({ amount, paidAmount, cashAmount }, currency) {
  const formatPart = (part, suffix) =>
    part === amount ? suffix : `${formatMoney(part, currency)} ${suffix}`;
  return joinDetails(
    amount ? formatMoney(amount, currency) : 'No share',
    paidAmount > 0 && formatPart(paidAmount, 'in the app'),
    cashAmount > 0 && formatPart(cashAmount, 'in cash'),
    cashAmount < 0 && `${formatMoney(-cashAmount, currency)} paid back`,
  );
}

/** One line on where the split stands for the user. */
export function summarizeSplit(split) {
  const { isBooker, isRequested, isCancelled, ownShare, currency } = split;
  if (isBooker && isCancelled) {
    return 'Cancelled. See what is left to settle';
  }
  if (isBooker) {
    const shares = listCurrentShares(split);
    return isRequested
      ? `${countPaidShares(shares)} of ${shares.length} teammates paid`
      : 'Ask each player for their share';
  }
  const amount = formatMoney(Math.abs(ownShare.outstandingAmount), currency);
  if (ownShare.outstandingAmount < 0) {
    return `${split.booker.nickname} owes you ${amount}`;
  }
  return ownShare.outstandingAmount
    ? `${amount} left to pay`
    : 'Nothing left to pay';
}
