import {
  describeParticipation,
  getKeyHalf,
  getStatusNotice,
  getStatusPill,
} from './challengeLabels';

const challenge = {
  status: 'open',
  isConfirmed: false,
  closureReason: null,
  hasOwnHalfFailed: null,
  ownSide: null,
  posterHalf: { amount: 2703 },
  opponentHalf: { amount: 2702 },
};

test.each([
  [{ status: 'accepted' }, 'Awaiting payment'],
  [{ status: 'accepted', isConfirmed: true }, 'Match on'],
  [{ status: 'accepted', isConfirmed: true, isFinished: true }, 'Played'],
  [{ status: 'cancelled', isConfirmed: true }, 'Cancelled'],
])('%j has the status label "%s"', (values, label) => {
  expect(getStatusPill({ ...challenge, ...values }).label).toBe(label);
});

test.each([
  ['poster', 2703],
  ['opponent', 2702],
  [null, 2702],
])('side %s is shown the amount %d', (ownSide, amount) => {
  expect(getKeyHalf({ ...challenge, ownSide }).amount).toBe(amount);
});

test('a reopening is explained only to the captains that it affected', () => {
  const notices = [null, true, false].map(hasOwnHalfFailed =>
    getStatusNotice({ ...challenge, hasOwnHalfFailed }),
  );

  expect(notices.map(notice => notice?.message)).toEqual([
    undefined,
    expect.stringContaining("Your team's half wasn't paid"),
    expect.stringContaining('refunded'),
  ]);
});

test.each([
  [null, expect.stringContaining('Authorise your half')],
  ['approved', undefined],
])(
  'a poster with mandateStatus %s gets the notice %s',
  (mandateStatus, expected) => {
    const notice = getStatusNotice({
      ...challenge,
      ownSide: 'poster',
      mandateStatus,
    });

    expect(notice?.message).toEqual(expected);
  },
);

test.each([
  [{ status: 'accepted', ownSide: null }, /no longer in it/],
  [{ status: 'accepted', ownSide: 'poster', canPay: true }, /half is due/],
  [{ status: 'accepted', ownSide: 'poster' }, /other team's half/],
  [{ status: 'open', ownSide: 'poster' }, /team to accept/],
  [
    { status: 'accepted', ownSide: 'opponent', isConfirmed: true },
    /^Match on$/,
  ],
])('the participation in %j is described as %s', (values, expected) => {
  expect(describeParticipation(values)).toMatch(expected);
});
