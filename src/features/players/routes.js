export const playerRoutes = [];
