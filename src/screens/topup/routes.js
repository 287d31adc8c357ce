export const topupRoutes = { TopUp: () => require('./TopUpScreen').TopUpScreen };
