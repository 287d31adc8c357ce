export const numbersRoutes = {
  NumberSearch: () => require('./NumberSearchScreen').NumberSearchScreen,
};
