import { joinDetails } from '../../utils/text';

// Each `page` is the first of its list, or undefined until that has loaded.

const formatItemCount = ({ items, nextCursor }) =>
  `${items.length}${nextCursor ? '+' : ''}`;

export function describeUpcomingBookings(page) {
  if (!page) {
    return 'Upcoming matches and receipts';
  }
  return page.items.length > 0
    ? `${formatItemCount(page)} upcoming`
    : 'Nothing upcoming';
}

export function describeOwnTeams(page, userId) {
  if (!page) {
    return 'Rosters and invitations';
  }
  if (page.items.length > 1) {
    return `${formatItemCount(page)} teams`;
  }
  const [team] = page.items;
  return team
    ? joinDetails(team.name, team.captainId === userId && 'captain')
    : 'Create or join a team';
}
