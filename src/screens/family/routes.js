export const familyRoutes = {
  Family: () => require('./FamilyScreen').FamilyScreen,
  LinkedNumbers: () => require('./LinkedNumbersScreen').LinkedNumbersScreen,
  LinkedNumber: () => require('./LinkedNumberScreen').LinkedNumberScreen,
  AddLink: () => require('./AddLinkScreen').AddLinkScreen,
  AddLinkCode: () => require('./AddLinkCodeScreen').AddLinkCodeScreen,
};
