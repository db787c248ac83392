export const reputationRoutes = [];
