export const tournamentRoutes = [];
