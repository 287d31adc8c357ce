export const simOrdersRoutes = {
  SimOrders: () => require('./SimOrdersScreen').SimOrdersScreen,
  NewSimOrder: () => require('./NewSimOrderScreen').NewSimOrderScreen,
  SimOrder: () => require('./SimOrderScreen').SimOrderScreen,
};
