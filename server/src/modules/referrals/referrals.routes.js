import { pageOf } from '../../shared/http/paging.js';
import { codeEntryBody, referralDto, referralQuery, referralSummaryDto } from './referrals.dto.js';
import { enterReferralCode, getReferralSummary, listReferrals } from './referrals.service.js';

export const referralRoutes = [
  {
    method: 'get',
    path: '/referrals/summary',
    summary: 'Get the own referral code, the terms and the totals',
    access: 'subscriber',
    response: referralSummaryDto,
    handle: (context, { actor }) => getReferralSummary(context, actor.subscriptionId),
  },
  {
    method: 'get',
    path: '/referrals',
    summary: 'List the friends who entered the own code, newest first',
    access: 'subscriber',
    query: referralQuery,
    response: pageOf(referralDto),
    handle: (context, { actor, query }) =>
      listReferrals(context, actor.subscriptionId, query.cursor),
  },
  {
    method: 'post',
    path: '/referrals',
    summary: "Enter a friend's referral code",
    access: 'subscriber',
    body: codeEntryBody,
    response: referralSummaryDto,
    async handle(context, { actor, body }) {
      await enterReferralCode(context, actor.subscriptionId, body.code);
      return getReferralSummary(context, actor.subscriptionId);
    },
  },
];
