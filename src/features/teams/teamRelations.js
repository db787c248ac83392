export const isTeamMember = team =>
  ['captain', 'member'].includes(team.relation);
