import { getManagedSubscription } from '../linked-accounts/access.service.js';
import { msisdnParams, msisdnQuery } from '../operators/operators.dto.js';
import { getActiveSubscription } from '../subscriptions/subscriptions.service.js';
import { isBalanceProtected, setBalanceProtection } from './protection.service.js';
import { getBlockedServices } from './rating-accounts.service.js';
import { listReportDays } from './usage-days.service.js';
import { ingestUsageRecords } from './usage-records.service.js';
import {
  protectionDto,
  serviceStatusDto,
  usageBatchBody,
  usageBatchDto,
  usageReportDto,
} from './usage.dto.js';

export const usageRoutes = [
  {
    method: 'post',
    path: '/network/usage-records',
    summary: 'Rate a batch of usage records; a repeated record counts once',
    access: 'network',
    body: usageBatchBody,
    bodyLimit: '1mb',
    response: usageBatchDto,
    handle: async (context, { body }) => ({
      items: await ingestUsageRecords(context, body.records),
    }),
  },
  {
    method: 'get',
    path: '/network/subscribers/{msisdn}/services',
    summary: 'Get the services that a number cannot pay for now',
    access: 'network',
    params: msisdnParams,
    response: serviceStatusDto,
    async handle(context, { params }) {
      const subscription = await getActiveSubscription(context, params.msisdn);
      return { blockedServices: await getBlockedServices(context, subscription.id) };
    },
  },
  {
    method: 'get',
    path: '/usage',
    summary: 'Get 30 days of usage of the own or a linked number, oldest first',
    access: 'subscriber',
    query: msisdnQuery,
    response: usageReportDto,
    async handle(context, { actor, query }) {
      const { id, msisdn } = await getManagedSubscription(context, actor, query.msisdn);
      return { msisdn, items: await listReportDays(context, id), fetchedAt: context.clock.now() };
    },
  },
  {
    method: 'get',
    path: '/balance-protection',
    summary: 'Get the balance protection of the own or a linked number',
    access: 'subscriber',
    query: msisdnQuery,
    response: protectionDto,
    async handle(context, { actor, query }) {
      const subscription = await getManagedSubscription(context, actor, query.msisdn);
      return { isEnabled: await isBalanceProtected(context, subscription.id) };
    },
  },
  {
    method: 'put',
    path: '/balance-protection',
    summary: "Stop or allow data outside a pack from spending the own number's main balance",
    access: 'subscriber',
    body: protectionDto,
    response: protectionDto,
    async handle(context, { actor, body }) {
      await setBalanceProtection(context, actor.subscriptionId, body.isEnabled);
      return body;
    },
  },
];
