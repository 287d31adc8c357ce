export const gemHuntRoutes = {
  GemHunt: () => require('./GemHuntScreen').GemHuntScreen,
  GemLevel: () => require('./GemLevelScreen').GemLevelScreen,
};
