export const walletRoutes = {
  OpenWallet: () => require('./OpenWalletScreen').OpenWalletScreen,
  SendMoney: () => require('./SendMoneyScreen').SendMoneyScreen,
  ReceiveMoney: () => require('./ReceiveMoneyScreen').ReceiveMoneyScreen,
  AddMoney: () => require('./AddMoneyScreen').AddMoneyScreen,
  CashOut: () => require('./CashOutScreen').CashOutScreen,
  WalletHistory: () => require('./WalletHistoryScreen').WalletHistoryScreen,
  WalletSettings: () => require('./WalletSettingsScreen').WalletSettingsScreen,
  WalletPinReset: () => require('./WalletPinResetScreen').WalletPinResetScreen,
  WalletFreeze: () => require('./WalletFreezeScreen').WalletFreezeScreen,
};
