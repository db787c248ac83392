export const matchDayRoutes = [];
