export const authRoutes = {
  SignIn: () => require('./SignInScreen').SignInScreen,
  SignInCode: () => require('./SignInCodeScreen').SignInCodeScreen,
};
