export const profileRoutes = {
  Profile: () => require('./ProfileScreen').ProfileScreen,
  Email: () => require('./EmailScreen').EmailScreen,
  EmailCode: () => require('./EmailCodeScreen').EmailCodeScreen,
  AltNumber: () => require('./AltNumberScreen').AltNumberScreen,
  AltNumberCode: () => require('./AltNumberCodeScreen').AltNumberCodeScreen,
  DeleteAccount: () => require('./DeleteAccountScreen').DeleteAccountScreen,
  DeleteAccountCode: () => require('./DeleteAccountCodeScreen').DeleteAccountCodeScreen,
};
