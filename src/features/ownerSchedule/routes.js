export const ownerScheduleRoutes = [];
