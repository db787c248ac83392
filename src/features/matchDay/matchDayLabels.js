import { formatMoney } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';

/** "6 of 7 in" */
export const formatInCount = ({ inCount, playerCount }) =>
  `${inCount} of ${playerCount} in`;

/** "1 out · 2 yet to reply · 1 short" */
export const describeReplies = ({ outCount, unansweredCount, missingCount }) =>
  joinDetails(
    outCount > 0 && `${outCount} out`,
    unansweredCount > 0 && `${unansweredCount} yet to reply`,
    missingCount > 0 && `${missingCount} short`,
  ) || 'Everyone has replied';

/** "Needs 2 players", "Needs 1 goalkeeper" or "Needs 1 outfield, 1 goalkeeper" */
export function describeOpenings({ playerCount, goalkeeperCount }) {
  if (playerCount === 0) {
    return 'No places open';
  }
  if (goalkeeperCount === 0) {
    return `Needs ${formatCount(playerCount, 'player')}`;
  }
  const outfieldCount = playerCount - goalkeeperCount;
  const outfieldText = outfieldCount ? `${outfieldCount} outfield, ` : '';
  return `Needs ${outfieldText}${formatCount(goalkeeperCount, 'goalkeeper')}`;
}

export const formatGuestCost = (cost, currency) =>
  cost ? formatMoney(cost, currency) : 'Free';

export const formatGuestPosition = isGoalkeeper =>
  isGoalkeeper ? 'Goalkeeper' : 'Outfield';

/** The `isGoalkeeper` values that a player can ask for. */
export const listOpenPositions = ({ playerCount, goalkeeperCount }) => [
  ...(playerCount > goalkeeperCount ? [false] : []),
  ...(goalkeeperCount > 0 ? [true] : []),
];

export const listRequests = (vacancy, status) =>
  vacancy.requests.filter(request => request.status === status);
