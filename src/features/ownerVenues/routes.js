export const ownerVenueRoutes = [];
