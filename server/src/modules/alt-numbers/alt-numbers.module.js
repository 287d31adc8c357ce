import { z } from 'zod';
import { altNumberDto, presentAltNumber } from './alt-numbers.dto.js';
import { altNumberRoutes } from './alt-numbers.routes.js';
import {
  MAX_ALT_NUMBER_COUNT,
  listAltNumbers,
  removeTerminatedNumber,
} from './alt-numbers.service.js';

export default {
  routes: altNumberRoutes,
  listeners: { 'subscription.terminated': removeTerminatedNumber },
  userSections: {
    altNumbers: {
      schema: z.array(altNumberDto),
      load: async (context, { user }) =>
        (await listAltNumbers(context, user.id)).map(presentAltNumber),
    },
  },
  appConfigSections: {
    altNumbers: {
      schema: z.object({ maxCount: z.int() }),
      load: () => ({ maxCount: MAX_ALT_NUMBER_COUNT }),
    },
  },
};
