import { formatCount } from '../../utils/text';

export const TIE_BREAK_DESCRIPTIONS = {
  goal_difference: 'goal difference, goals scored, then head-to-head points',
  head_to_head:
    'head-to-head points, head-to-head goal difference, goal difference, then goals scored',
};

export function describeFormat({ format, isDoubleRoundRobin }) {
  if (format === 'knockout') {
    return 'Knockout';
  }
  return isDoubleRoundRobin ? 'League, home and away' : 'League';
}

export function describeTeamCount({ status, teamCount, maxTeamCount }) {
  return status === 'draft'
    ? `${teamCount} of ${maxTeamCount} teams`
    : formatCount(teamCount, 'team');
}

export function describeProgress(tournament) {
  const { status, isOpenForEntry, currentRoundNumber, roundCount } = tournament;
  if (status === 'draft') {
    return isOpenForEntry ? 'Open for entry' : 'Full, starting soon';
  }
  if (status === 'finished') {
    return 'Finished';
  }
  return currentRoundNumber
    ? `Round ${currentRoundNumber} of ${roundCount}`
    : 'All matches played';
}

export const joinTeamNames = teams => teams.map(({ name }) => name).join(' & ');

export const formatNumber = value => String(value).replace('-', '−');

export const formatSignedNumber = value =>
  value > 0 ? `+${value}` : formatNumber(value);

export const formatDeductedPoints = points =>
  `${formatCount(points, 'point')} deducted`;

export const isOwnTeam = (tournament, team) =>
  tournament.ownTeams.some(({ id }) => id === team?.id);

export const listEntries = (tournament, status) =>
  tournament.entries.filter(entry => entry.status === status);
