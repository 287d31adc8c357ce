export const arcadeRoutes = {
  ArcadeGame: () => require('./ArcadeGameScreen').ArcadeGameScreen,
  Coins: () => require('./CoinsScreen').CoinsScreen,
  Wheel: () => require('../wheel/WheelScreen').WheelScreen,
};
