import { listOf } from '../../shared/http/fields.js';
import { getManagedSubscription } from '../linked-accounts/access.service.js';
import { msisdnQuery } from '../operators/operators.dto.js';
import { bucketDto, presentBucket } from './balances.dto.js';
import { listActiveBuckets } from './buckets.service.js';

export const balanceRoutes = [
  {
    method: 'get',
    path: '/buckets',
    summary: 'List the active packs and prizes, in the order in which usage drains them',
    access: 'subscriber',
    query: msisdnQuery,
    response: listOf(bucketDto),
    async handle(context, { actor, query }) {
      const subscription = await getManagedSubscription(context, actor, query.msisdn);
      const buckets = await listActiveBuckets(context, subscription.id);
      return { items: buckets.map(presentBucket) };
    },
  },
];
