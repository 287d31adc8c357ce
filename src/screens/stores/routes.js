export const storesRoutes = {};
