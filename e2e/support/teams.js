/** Creates a team of `captain` and `members`, padded with new players up to `memberCount`. */
export const createTeam = (
  captain,
  { name = 'North Wolves', color = 'blue', members = [], memberCount = 1 } = {},
) =>
  captain.post('/dev/teams', {
    name,
    color,
    memberIds: members.map(member => member.id),
    memberCount,
  });

export const getBookingMatch = async (user, booking) =>
  (await user.get(`/bookings/${booking.id}/match`)).match;
