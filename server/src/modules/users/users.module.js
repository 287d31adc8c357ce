import { z } from 'zod';
import { eraseTerminatedUser } from './deletion.service.js';
import { MAX_NAME_LENGTH } from './users.dto.js';
import { createUserRoutes } from './users.routes.js';
import { findUser } from './users.service.js';

export default {
  routes: createUserRoutes,
  listeners: { 'subscription.terminated': eraseTerminatedUser },
  homeSections: {
    userName: {
      schema: z.string().nullable(),
      load: async (context, { actor }) =>
        (await findUser(context, actor.subscriptionId))?.name ?? null,
    },
  },
  appConfigSections: {
    profile: {
      schema: z.object({ maxNameLength: z.int() }),
      load: () => ({ maxNameLength: MAX_NAME_LENGTH }),
    },
  },
};
