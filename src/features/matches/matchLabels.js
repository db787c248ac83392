/** The score once it counts, and "VS" until then. */
export const formatScore = match =>
  match.resultStatus === 'confirmed'
    ? `${match.homeScore}–${match.awayScore}`
    : 'VS';

export const getVenueLabel = match => match.venueName ?? 'Venue to be set';

export const hasTwoTeams = match => Boolean(match.homeTeam && match.awayTeam);
