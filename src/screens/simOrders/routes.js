export const simOrdersRoutes = {};
