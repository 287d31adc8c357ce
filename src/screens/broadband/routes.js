export const broadbandRoutes = {};
