export const walletRoutes = {};
