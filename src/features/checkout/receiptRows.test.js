import { listReceiptRows } from './receiptRows';

const PRICES = { price: 5005, fee: 400, total: 5405 };

const listAmounts = (booking, payment) =>
  listReceiptRows({ ...PRICES, ...booking }, { refundedAmount: 0, ...payment })
    .slice(2)
    .map(({ label, amount }) => [label, amount]);

test('a full payment leaves nothing to pay', () => {
  const amounts = listAmounts(
    { paidAmount: 5405, balance: 0 },
    { kind: 'full', amount: 5405 },
  );

  expect(amounts).toEqual([
    ['Paid in full', -5405],
    ['Left to pay', 0],
  ]);
});

test("a half does not show the other team's half as left to pay", () => {
  const amounts = listAmounts(
    { paidAmount: 2703, balance: 2702 },
    { kind: 'half', amount: 2703 },
  );

  expect(amounts).toEqual([
    ["Other team's half", -2702],
    ["Your team's half", 2703],
  ]);
});

test("a share does not show the booking's balance as the player's debt", () => {
  const amounts = listAmounts(
    { paidAmount: 1000, balance: 4405 },
    { kind: 'teammate_share', amount: 1000 },
  );

  expect(amounts.at(-1)).toEqual(['Left on the booking', 4405]);
});

test("a cancelled booking's rows add up to nothing left to pay", () => {
  const amounts = listAmounts(
    { status: 'cancelled', paidAmount: 2703, balance: 0 },
    { kind: 'full', amount: 5405, refundedAmount: 2702 },
  );

  expect(amounts).toEqual([
    ['Paid in full', -5405],
    ['Refunded', 2702],
    ['Cancelled, not owed', -2702],
    ['Left to pay', 0],
  ]);
});
