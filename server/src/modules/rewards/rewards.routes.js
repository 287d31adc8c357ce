import { listOf } from '../../shared/http/fields.js';
import { claimReward, listClaims, redeemClaim } from './claims.service.js';
import { claimBody, claimDto, redemptionBody, rewardDto } from './rewards.dto.js';
import { listRewards } from './rewards.service.js';

export const rewardRoutes = [
  {
    method: 'get',
    path: '/rewards',
    summary: "List the partner rewards, each with this month's claim",
    access: 'subscriber',
    response: listOf(rewardDto),
    handle: async (context, { actor }) => ({
      items: await listRewards(context, actor.subscriptionId),
    }),
  },
  {
    method: 'get',
    path: '/rewards/claims',
    summary: 'List the own claims, newest first',
    access: 'subscriber',
    response: listOf(claimDto),
    handle: async (context, { actor }) => ({
      items: await listClaims(context, actor.subscriptionId),
    }),
  },
  {
    method: 'post',
    path: '/rewards/claims',
    summary: 'Claim a reward; a repeated claim in the same month returns the first one',
    access: 'subscriber',
    body: claimBody,
    response: claimDto,
    handle: (context, { actor, body }) => claimReward(context, actor.subscriptionId, body.rewardId),
  },
  {
    method: 'post',
    path: '/admin/reward-redemptions',
    summary: "Redeem a claim's code, once",
    access: 'agent',
    body: redemptionBody,
    response: claimDto,
    handle: (context, { body }) => redeemClaim(context, body.code),
  },
];
