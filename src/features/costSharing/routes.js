export const costSharingRoutes = [];
