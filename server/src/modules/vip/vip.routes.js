import { vipStatusDto } from './vip.dto.js';
import { getVipStatus } from './vip.service.js';

export const vipRoutes = [
  {
    method: 'get',
    path: '/vip',
    summary: 'Get the VIP tier and the spending that decides it',
    access: 'subscriber',
    response: vipStatusDto,
    handle: (context, { actor }) => getVipStatus(context, actor.subscriptionId),
  },
];
