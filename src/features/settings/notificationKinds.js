const PLAYER_KINDS = [
  { kind: 'booking', title: 'Bookings', subtitle: 'Moves and cancellations' },
  {
    kind: 'payment',
    title: 'Payments',
    subtitle: 'Receipts and refunds',
  },
  { kind: 'match', title: 'Matches', subtitle: 'New matches and changes' },
  { kind: 'reminder', title: 'Reminders', subtitle: 'Before kick-off' },
  { kind: 'result', title: 'Results', subtitle: 'Scores and medals' },
  { kind: 'chat', title: 'Chat', subtitle: 'Team and match messages' },
  { kind: 'team', title: 'Teams', subtitle: 'Invitations and rosters' },
  {
    kind: 'challenge',
    title: 'Challenges',
    subtitle: 'Nearby and your own',
  },
  {
    kind: 'tournament',
    title: 'Leagues',
    subtitle: 'Entries and fixtures',
  },
];
const ORGANISER_KINDS = [
  { kind: 'tournament', title: 'Leagues', subtitle: 'Teams that ask to enter' },
  {
    kind: 'result',
    title: 'Results',
    subtitle: 'Reported and disputed scores',
  },
];
const VENUE_KIND = {
  kind: 'venue',
  title: 'Your complexes',
  subtitle: 'Bookings, payments and payouts',
};

/** The kinds of notification that each role receives. */
export const NOTIFICATION_KINDS_BY_ROLE = {
  player: PLAYER_KINDS,
  owner: [VENUE_KIND, ...ORGANISER_KINDS],
  admin: ORGANISER_KINDS,
};
