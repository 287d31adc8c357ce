import { familyDto } from './family.dto.js';
import { getFamily } from './family.service.js';

export const familyRoutes = [
  {
    method: 'get',
    path: '/family',
    summary: 'Get the balances and alerts of the own number and of every linked number',
    access: 'subscriber',
    response: familyDto,
    handle: (context, { actor }) => getFamily(context, actor),
  },
];
