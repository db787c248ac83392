export const LEVEL_LABELS = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  pro: 'Pro',
};

export const LEVEL_OPTIONS = Object.entries(LEVEL_LABELS).map(
  ([value, label]) => ({ value, label }),
);

/** Props of a Pill. */
export const HALF_STATUS_PILLS = {
  not_due: { label: 'Not due yet', tone: 'neutral' },
  authorized: { label: 'Pays automatically', tone: 'accent', icon: 'flash' },
  charging: { label: 'Charging the card', tone: 'warning' },
  due: { label: 'Waiting for payment', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success', icon: 'check' },
  partly_refunded: { label: 'Partly refunded', tone: 'neutral' },
  refunded: { label: 'Refunded', tone: 'neutral' },
};

const STATUS_PILLS = {
  open: { label: 'Open', tone: 'accent' },
  accepted: { label: 'Awaiting payment', tone: 'warning' },
  expired: { label: 'Expired', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'error' },
};

const CLOSURE_MESSAGES = {
  expired:
    'No match was agreed in time, so the slot went back on sale. Anything paid is refunded.',
  cancelled_by_captain: 'A captain cancelled this challenge.',
  cancelled_by_venue: 'The venue closed this slot. Anything paid is refunded.',
  captain_unavailable:
    'The captain who posted this no longer leads the team. Anything paid is refunded.',
  payment_failed:
    "The payment didn't go through, so this challenge was cancelled. Anything paid is refunded.",
};

const MANDATE_NOTICE = {
  tone: 'accent',
  icon: 'flash',
  message:
    'Authorise your half to pay automatically. Otherwise you have 30 minutes to pay once a team accepts.',
};

/** Whether the user posted the open challenge and has not authorised their half. */
export const needsMandate = ({ status, ownSide, mandateStatus }) =>
  status === 'open' && ownSide === 'poster' && mandateStatus !== 'approved';

/** Props of a Pill. */
export function getStatusPill({ status, isConfirmed, isFinished }) {
  if (status === 'accepted' && isConfirmed) {
    return isFinished
      ? { label: 'Played', tone: 'neutral' }
      : { label: 'Match on', tone: 'success' };
  }
  return STATUS_PILLS[status];
}

/** Props of a Notice that explains the challenge's state. Null when nothing needs explaining. */
export function getStatusNotice(challenge) {
  const { closureReason, status, isConfirmed, ownSide, hasOwnHalfFailed } =
    challenge;
  if (closureReason) {
    return { tone: 'neutral', message: CLOSURE_MESSAGES[closureReason] };
  }
  if (isConfirmed) {
    return null;
  }
  if (status === 'accepted') {
    return {
      tone: challenge.canPay ? 'warning' : 'neutral',
      message: ownSide
        ? "The field is booked once both halves are paid. If one isn't paid in time, the other is refunded."
        : "A team has accepted. If a half isn't paid in time, the challenge opens again.",
    };
  }
  if (hasOwnHalfFailed === null) {
    return needsMandate(challenge) ? MANDATE_NOTICE : null;
  }
  return {
    tone: 'warning',
    message: hasOwnHalfFailed
      ? "Your team's half wasn't paid, so this challenge is open again."
      : 'The match fell through, so this challenge is open again. Anything you paid is refunded.',
  };
}

/** Where a captain who has posted or accepted the challenge stands. */
export function describeParticipation(challenge) {
  if (challenge.closureReason) {
    return getStatusPill(challenge).label;
  }
  if (!challenge.ownSide) {
    return 'Your team is no longer in it. Anything you paid is refunded.';
  }
  if (challenge.isConfirmed) {
    return getStatusPill(challenge).label;
  }
  if (challenge.status === 'open') {
    return 'Waiting for a team to accept';
  }
  return challenge.canPay
    ? "Your team's half is due"
    : "Waiting for the other team's half";
}

/** The `{label, amount}` that matters most to the user. */
export function getKeyHalf({ ownSide, status, posterHalf, opponentHalf }) {
  const { amount } = ownSide === 'poster' ? posterHalf : opponentHalf;
  const label =
    ownSide || status === 'open' ? "Your team's half" : "Each team's half";
  return { label, amount };
}

export const formatAges = ({ ageMin, ageMax }) =>
  ageMin === ageMax ? `Age ${ageMin}` : `Ages ${ageMin}–${ageMax}`;
