export const playRoutes = {};
