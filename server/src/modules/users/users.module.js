import { z } from 'zod';
import { createUserRoutes } from './users.routes.js';
import { findUser } from './users.service.js';

export default {
  routes: createUserRoutes,
  homeSections: {
    userName: {
      schema: z.string().nullable(),
      load: async (context, { actor }) => (await findUser(context, actor.subscriptionId)).name,
    },
  },
};
