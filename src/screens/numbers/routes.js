export const numbersRoutes = {};
