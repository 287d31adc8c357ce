export const usageRoutes = {};
