export const securityRoutes = {
  Security: () => require('./SecurityScreen').SecurityScreen,
};
