export const arcadeRoutes = {};
