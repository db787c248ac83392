import { getKeyAmount, getPaymentAction, hasBalance } from './bookingAmounts';

const confirmedBooking = {
  source: 'checkout',
  status: 'confirmed',
  total: 16200,
  paidAmount: 4860,
  balance: 11340,
  canPayBalance: true,
  payments: [],
};

const interruptedBooking = {
  ...confirmedBooking,
  status: 'pending_payment',
  canPayBalance: false,
  payments: [
    { status: 'pending', kind: 'deposit', amount: 4860 },
    { status: 'pending', kind: 'full', amount: 16200 },
  ],
};

test('a confirmed booking shows its balance', () => {
  expect(getKeyAmount(confirmedBooking)).toEqual({
    label: 'Left to pay',
    amount: 11340,
  });
});

test('a cancelled booking shows the sum of its refunds', () => {
  const payments = [{ refundedAmount: 4860 }, { refundedAmount: 11340 }];

  const keyAmount = getKeyAmount({
    ...confirmedBooking,
    status: 'cancelled',
    payments,
  });

  expect(keyAmount).toEqual({ label: 'Refunded', amount: 16200 });
});

test("a cancelled challenge does not count the other team's refund", () => {
  const payments = [
    { refundedAmount: 3240 },
    { refundedAmount: 8100, isOpponentHalf: true },
  ];

  const keyAmount = getKeyAmount({
    ...confirmedBooking,
    status: 'cancelled',
    payments,
  });

  expect(keyAmount).toEqual({ label: 'Refunded', amount: 3240 });
});

test('a cancelled booking without a refund shows what was kept', () => {
  const keyAmount = getKeyAmount({ ...confirmedBooking, status: 'cancelled' });

  expect(keyAmount).toEqual({ label: 'Paid', amount: 4860 });
});

test('an interrupted checkout resumes its latest payment', () => {
  expect(getPaymentAction(interruptedBooking)).toEqual({
    label: 'Resume payment',
    kind: 'full',
  });
});

test("a challenge's hold is not paid as a checkout", () => {
  expect(
    getPaymentAction({ ...interruptedBooking, source: 'challenge' }),
  ).toBeNull();
});

test.each([
  [4860, 'Pay the rest'],
  [0, 'Pay now'],
])('with %i paid, the balance button says "%s"', (paidAmount, label) => {
  expect(getPaymentAction({ ...confirmedBooking, paidAmount })).toEqual({
    label,
    kind: 'balance',
  });
});

test.each([
  ['challenge', 'pending_payment', false],
  ['challenge', 'confirmed', true],
  ['checkout', 'pending_payment', true],
  ['checkout', 'cancelled', false],
])('a %s booking that is %s has a balance: %s', (source, status, expected) => {
  expect(hasBalance({ source, status })).toBe(expected);
});
