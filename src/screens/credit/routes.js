export const creditRoutes = {};
