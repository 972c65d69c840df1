export const albumRoutes = {};
