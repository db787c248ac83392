import { describeOwnTeams, describeUpcomingBookings } from './profileLabels';

const team = { name: 'North Wolves', captainId: 'dani' };

test.each([
  [{ items: [] }, 'Nothing upcoming'],
  [{ items: [{}, {}] }, '2 upcoming'],
  [{ items: [{}, {}], nextCursor: 'next' }, '2+ upcoming'],
])('the bookings page %j reads "%s"', (page, expectedText) => {
  expect(describeUpcomingBookings(page)).toBe(expectedText);
});

test.each([
  [[], 'dani', 'Create or join a team'],
  [[team], 'dani', 'North Wolves · captain'],
  [[team], 'marta', 'North Wolves'],
  [[team, team], 'dani', '2 teams'],
])('the teams %j of %s read "%s"', (items, userId, expectedText) => {
  expect(describeOwnTeams({ items }, userId)).toBe(expectedText);
});
