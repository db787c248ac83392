export const checkoutRoutes = [];
