export const creditRoutes = {
  EmergencyCredit: () => require('./EmergencyCreditScreen').EmergencyCreditScreen,
};
