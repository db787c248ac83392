import { useState } from 'react';
import { useCancelChallengeMutation } from '../../../api';
import { Button, ConfirmSheet } from '../../../components';
import { formatMoney } from '../../../utils/money';

const TEXTS_BY_SIDE = {
  poster: {
    label: 'Cancel challenge',
    title: 'Cancel this challenge?',
    consequence: 'The slot goes back on sale.',
    confirmLabel: 'Yes, cancel it',
    cancelLabel: 'Keep challenge',
  },
  opponent: {
    label: 'Pull out',
    title: 'Pull out of this challenge?',
    consequence:
      "Other teams can then take your place. If you pull out or miss a payment twice, you can't accept this challenge again.",
    confirmLabel: 'Yes, pull out',
    cancelLabel: 'Stay in',
  },
};

/** For a captain of an unconfirmed challenge: the poster cancels, and the opponent withdraws. */
export function ChallengeCancellation({ challenge }) {
  const [cancelChallenge] = useCancelChallengeMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { ownSide, closureReason, isConfirmed, currency } = challenge;
  const canCancel = Boolean(ownSide) && !closureReason && !isConfirmed;
  const side = ownSide ?? 'opponent';
  const { label, consequence, ...sheetTexts } = TEXTS_BY_SIDE[side];
  const half = challenge[`${side}Half`];
  const refundNote =
    half.status === 'paid'
      ? `Your ${formatMoney(half.amount, currency)} is refunded in full.`
      : 'It costs you nothing.';
  return (
    <>
      {canCancel && (
        <Button
          requiresNetwork
          variant="danger"
          label={label}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <ConfirmSheet
        isDestructive
        {...sheetTexts}
        message={`${refundNote} ${consequence}`}
        isVisible={isSheetVisible}
        onConfirm={() =>
          cancelChallenge({ challengeId: challenge.id }).unwrap()
        }
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
