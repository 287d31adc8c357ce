export const usageRoutes = {
  Usage: () => require('./UsageScreen').UsageScreen,
  BalanceProtection: () => require('./BalanceProtectionScreen').BalanceProtectionScreen,
};
