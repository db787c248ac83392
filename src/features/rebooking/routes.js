export const rebookingRoutes = [];
