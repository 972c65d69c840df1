export const planningRoutes = {};
