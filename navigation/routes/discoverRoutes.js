export const discoverRoutes = {};
