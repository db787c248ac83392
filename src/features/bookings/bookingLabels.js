/** Props of a Pill. */
export const BOOKING_STATUS_PILLS = {
  held: { label: 'On hold', tone: 'warning' },
  pending_payment: { label: 'Payment pending', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  completed: { label: 'Played', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'error' },
};

export const PAYMENT_KIND_LABELS = {
  deposit: 'Deposit paid',
  full: 'Paid in full',
  balance: 'Rest paid',
  half: "Your team's half",
  teammate_share: "Player's share paid",
  paid_at_venue: 'Paid at the venue',
};

const RELEASE_REASON_MESSAGES = {
  hold_expired: 'The hold ended before a payment was confirmed.',
  checkout_left: 'The slot was released before a payment was confirmed.',
  payment_rejected: 'The payment was declined, so the slot was released.',
  slot_taken: 'Someone else paid for this slot first.',
  cancelled_by_player: 'This booking was cancelled in the app.',
  cancelled_by_owner: 'The venue cancelled this booking.',
  refunded_at_processor:
    'This booking was cancelled because its payment was refunded.',
};

const SOURCE_MESSAGES = {
  challenge: 'This slot is for a challenge. Each team pays half.',
  front_desk: 'The venue made this booking for you, with no fee or deposit.',
  fixture:
    'This slot is for a league fixture. Only its organiser can change it.',
};

/** Says why a booking was cancelled, or where it comes from. Undefined for a plain checkout. */
export const getBookingNote = ({ releaseReason, source }) =>
  RELEASE_REASON_MESSAGES[releaseReason] ?? SOURCE_MESSAGES[source];
