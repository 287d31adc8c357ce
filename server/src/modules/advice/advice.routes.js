import { getManagedSubscription } from '../linked-accounts/access.service.js';
import { msisdnQuery } from '../operators/operators.dto.js';
import { packAdviceDto } from './advice.dto.js';
import { getPackAdvice } from './advice.service.js';

export const adviceRoutes = [
  {
    method: 'get',
    path: '/packs/advice',
    summary: 'Get the day on which data ends and the cheapest pack that covers recent usage',
    access: 'subscriber',
    query: msisdnQuery,
    response: packAdviceDto,
    async handle(context, { actor, query }) {
      const subscription = await getManagedSubscription(context, actor, query.msisdn);
      return { advice: await getPackAdvice(context, subscription) };
    },
  },
];
