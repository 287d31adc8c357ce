export const storesRoutes = { Stores: () => require('./StoresScreen').StoresScreen };
