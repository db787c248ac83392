import { describeShare, getSharePill, summarizeSplit } from './shareLabels';

const createShare = (amount, paidAmount, cashAmount) => ({
  amount,
  paidAmount,
  cashAmount,
  outstandingAmount: amount - paidAmount - cashAmount,
});

test.each([
  [createShare(2314, 0, 0), 'Owes €23.14', '€23.14 share'],
  [createShare(2314, 2314, 0), 'Paid', '€23.14 share · paid in the app'],
  [
    createShare(2314, 2000, 314),
    'Paid',
    '€23.14 share · €20.00 paid in the app · €3.14 paid in cash',
  ],
  [
    createShare(0, 2314, 0),
    'You owe €23.14',
    'No share · €23.14 paid in the app',
  ],
  [
    createShare(0, 2314, -2314),
    'Settled',
    'No share · €23.14 paid in the app · €23.14 paid back',
  ],
  [
    { ...createShare(0, 0, 0), refundedAmount: 2314 },
    'Refunded',
    'No share · €23.14 refunded',
  ],
])('%j reads "%s"', (share, expectedLabel, expectedDescription) => {
  expect(getSharePill(share, { currency: 'EUR' }).label).toBe(expectedLabel);
  expect(describeShare(share, 'EUR')).toBe(expectedDescription);
});

test.each([
  [false, [createShare(0, 0, 0)], 'Nobody else has a share'],
  [false, [createShare(8100, 8100, 0)], '1 of 1 teammate paid'],
  [true, [createShare(0, 0, 0)], 'Cancelled. Nothing left to settle'],
  [
    true,
    [createShare(0, 0, 2314), createShare(0, 0, 500)],
    'Cancelled. You have €28.14 to give back',
  ],
])(
  'isCancelled=%s with shares %j reads "%s"',
  (isCancelled, shares, expectedSummary) => {
    const split = {
      isBooker: true,
      isRequested: true,
      currency: 'EUR',
      isCancelled,
      shares,
    };

    expect(summarizeSplit(split)).toBe(expectedSummary);
  },
);
