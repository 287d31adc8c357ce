export const packsRoutes = {
  BuyPackForNumber: () => require('./BuyPackForNumberScreen').BuyPackForNumberScreen,
  Offer: () => require('./OfferScreen').OfferScreen,
  Renewals: () => require('./RenewalsScreen').RenewalsScreen,
};
