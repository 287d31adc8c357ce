export const paymentsRoutes = {
  Receipt: () => require('./ReceiptScreen').ReceiptScreen,
  Scanner: () => require('./ScannerScreen').ScannerScreen,
};
