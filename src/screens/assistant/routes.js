export const assistantRoutes = {
  Assistant: () => require('./AssistantScreen').AssistantScreen,
};
