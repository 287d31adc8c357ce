import { z } from 'zod';
import { combineSections } from '../../shared/sections.js';
import { getManagedSubscription } from '../linked-accounts/access.service.js';
import { msisdnQuery } from '../operators/operators.dto.js';

function createRoutes(modules) {
  const sections = combineSections(modules, 'homeSections');
  return [
    {
      method: 'get',
      path: '/home',
      summary: 'Get all that Home shows for the own or a linked number',
      access: 'subscriber',
      query: msisdnQuery,
      response: z.object({ msisdn: z.string(), ...sections.shape }).meta({ id: 'Home' }),
      async handle(context, { actor, query }) {
        const subscription = await getManagedSubscription(context, actor, query.msisdn);
        const fields = await sections.loadFields(context, { actor, subscription });
        return { msisdn: subscription.msisdn, ...fields };
      },
    },
  ];
}

export default { routes: createRoutes };
