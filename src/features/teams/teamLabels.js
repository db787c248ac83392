import { formatCount } from '../../utils/text';

export const describeRoster = team =>
  team.isGhost ? 'Not on Kickslot' : formatCount(team.memberCount, 'player');
