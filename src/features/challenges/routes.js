export const challengeRoutes = [];
