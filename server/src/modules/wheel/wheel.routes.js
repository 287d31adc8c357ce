import { presentTransaction } from '../transactions/transactions.service.js';
import { spinDto, wheelDto } from './wheel.dto.js';
import { getWheelStatus, spinWheel } from './wheel.service.js';

export const wheelRoutes = [
  {
    method: 'get',
    path: '/games/wheel',
    summary: 'Get the odds, the time of the next spin and the spins of the last 30 days',
    access: 'subscriber',
    response: wheelDto,
    handle: (context, { actor }) => getWheelStatus(context, actor.subscriptionId),
  },
  {
    method: 'post',
    path: '/games/spin',
    summary: 'Use the free spin of the day and credit its prize',
    access: 'subscriber',
    isPayment: true,
    response: spinDto,
    handle: async (context, { actor, payment }) =>
      presentTransaction(context, actor, await spinWheel(context, actor, payment)),
  },
];
