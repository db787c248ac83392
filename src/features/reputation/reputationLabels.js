import { formatCount, joinDetails } from '../../utils/text';

export const POSITION_LABELS = {
  goalkeeper: 'Goalkeeper',
  defender: 'Defender',
  midfielder: 'Midfielder',
  forward: 'Forward',
};

export const FOOT_LABELS = {
  left: 'Left foot',
  right: 'Right foot',
  both: 'Both feet',
};

/** "Midfielder · Left foot" */
export const describePlayingStyle = ({ position, foot }) =>
  joinDetails(POSITION_LABELS[position], FOOT_LABELS[foot]);

/** "1st", "12th", "1,022nd". Hermes has no `Intl.PluralRules`. */
export function formatRank(rank) {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  const suffix = (!isTeen && { 1: 'st', 2: 'nd', 3: 'rd' }[rank % 10]) || 'th';
  return `${rank.toLocaleString('en')}${suffix}`;
}

export function describeOwnRank({ rank, points, nextRank, nextRankPoints }) {
  if (rank === null) {
    return 'Rate a match to get ranked';
  }
  return nextRank === null
    ? 'Top of the region'
    : `${formatCount(nextRankPoints - points, 'point')} behind ${formatRank(nextRank)}`;
}

export const MEDALS = {
  fair_play: {
    name: 'Fair play',
    icon: 'handshake',
    rule: 'Receive 50 thumbs up, with no red card in your last 10 matches.',
    unit: 'thumbs\u00a0up',
  },
  mvp: {
    name: 'MVP',
    icon: 'star',
    rule: 'Have the most thumbs up of a match, and at least 3, when its rating closes.',
    unit: 'thumbs\u00a0up',
  },
  streak: {
    name: 'Streak',
    icon: 'fire',
    rule: 'Play at least once a week, 5 weeks in a row.',
    unit: 'weeks',
  },
  top_scorer: {
    name: 'Top scorer',
    icon: 'soccer',
    rule: "Finish a league or a cup as its top scorer. Progress compares your goals with the leader's.",
    unit: 'goals',
  },
};

export function describeMedalProgress({ type, progress, target }) {
  const isLeading =
    type === 'top_scorer' && progress > 0 && progress === target;
  return isLeading
    ? 'Leading'
    : `${progress} of ${target} ${MEDALS[type].unit}`;
}

export function describeMedalStatus(medal) {
  if (medal.count > 0) {
    return medal.count === 1 ? 'Earned' : `Earned ×${medal.count}`;
  }
  return medal.progress > 0 ? describeMedalProgress(medal) : 'Not yet';
}
