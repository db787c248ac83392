import {
  useClearShareCashMutation,
  useSettleShareInCashMutation,
} from '../../../api';
import { ConfirmSheet } from '../../../components';
import { formatMoney } from '../../../utils/money';

function getSheetTexts({ user, outstandingAmount, cashAmount }, currency) {
  const amount = formatMoney(
    Math.abs(outstandingAmount || cashAmount),
    currency,
  );
  if (outstandingAmount > 0) {
    return {
      title: `Did ${user.nickname} give you ${amount}?`,
      message:
        "This settles their share. It doesn't change what's left to pay on the booking.",
      confirmLabel: 'Mark cash received',
    };
  }
  if (outstandingAmount < 0) {
    return {
      title: `Did you give ${user.nickname} ${amount} back?`,
      message:
        'They paid more than they owe now. Pay them back yourself, then mark it here.',
      confirmLabel: 'Mark as paid back',
    };
  }
  return {
    title: 'Undo the cash record?',
    message: `The ${amount} between you and ${user.nickname} no longer counts.`,
    confirmLabel: 'Undo',
    isDestructive: true,
  };
}

/** Records cash that settles `share`, or undoes the record of a settled one. */
export function CashSheet({ matchId, share, currency, isVisible, onClose }) {
  const [settleShareInCash] = useSettleShareInCashMutation();
  const [clearShareCash] = useClearShareCashMutation();
  const target = { matchId, userId: share.user.id };
  const settleShare = () =>
    settleShareInCash({
      ...target,
      cashSettlementRequest: { expectedAmount: share.outstandingAmount },
    }).unwrap();
  const clearCash = () => clearShareCash(target).unwrap();
  return (
    <ConfirmSheet
      {...getSheetTexts(share, currency)}
      isVisible={isVisible}
      onConfirm={share.outstandingAmount ? settleShare : clearCash}
      onClose={onClose}
    />
  );
}
