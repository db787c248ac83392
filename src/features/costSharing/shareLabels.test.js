import { describeShare, getSharePill } from './shareLabels';

const createShare = (amount, paidAmount, cashAmount) => ({
  amount,
  paidAmount,
  cashAmount,
  outstandingAmount: amount - paidAmount - cashAmount,
});

test.each([
  [createShare(2314, 0, 0), 'Owes €23.14', '€23.14'],
  [createShare(2314, 2314, 0), 'Paid', '€23.14 · in the app'],
  [
    createShare(2314, 2000, 314),
    'Paid',
    '€23.14 · €20.00 in the app · €3.14 in cash',
  ],
  [createShare(0, 2314, 0), 'You owe €23.14', 'No share · €23.14 in the app'],
  [
    createShare(0, 2314, -2314),
    'Settled',
    'No share · €23.14 in the app · €23.14 paid back',
  ],
])('%j reads "%s"', (share, expectedLabel, expectedDescription) => {
  expect(getSharePill(share, { currency: 'EUR' }).label).toBe(expectedLabel);
  expect(describeShare(share, 'EUR')).toBe(expectedDescription);
});
