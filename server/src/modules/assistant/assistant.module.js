import { assistantConfigDto, MAX_QUESTION_LENGTH } from './assistant.dto.js';
import { assistantRoutes } from './assistant.routes.js';

export default {
  routes: assistantRoutes,
  appConfigSections: {
    assistant: {
      schema: assistantConfigDto,
      load: () => ({ maxQuestionLength: MAX_QUESTION_LENGTH }),
    },
  },
};
