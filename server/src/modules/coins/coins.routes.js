import { pageOf } from '../../shared/http/paging.js';
import { coinEntriesQuery, coinEntryDto, coinStatusDto } from './coins.dto.js';
import { claimCoinGrant, getCoinStatus, listCoinEntries } from './coins.service.js';

export const coinRoutes = [
  {
    method: 'get',
    path: '/games/coins',
    summary: 'Get the coin balance and the state of the free grant',
    access: 'subscriber',
    response: coinStatusDto,
    handle: (context, { actor }) => getCoinStatus(context, actor.subscriptionId),
  },
  {
    method: 'post',
    path: '/games/coins/grants',
    summary: 'Collect the free coins of the day',
    access: 'subscriber',
    response: coinStatusDto,
    handle: (context, { actor }) => claimCoinGrant(context, actor.subscriptionId),
  },
  {
    method: 'get',
    path: '/games/coins/entries',
    summary: 'List the coin ledger, newest first',
    access: 'subscriber',
    query: coinEntriesQuery,
    response: pageOf(coinEntryDto),
    handle: (context, { actor, query }) =>
      listCoinEntries(context, actor.subscriptionId, query.cursor),
  },
];
