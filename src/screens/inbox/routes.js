export const inboxRoutes = {};
