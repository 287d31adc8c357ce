export const vipRoutes = {};
