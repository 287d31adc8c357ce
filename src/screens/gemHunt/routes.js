export const gemHuntRoutes = {};
