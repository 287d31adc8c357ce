import { msisdnParams, operatorLookupDto } from './operators.dto.js';
import { getOperator } from './operators.service.js';

export const operatorRoutes = [
  {
    method: 'get',
    path: '/operators/lookup',
    summary: 'Parse a number as typed and name its operator',
    access: 'subscriber',
    query: msisdnParams,
    response: operatorLookupDto,
    handle: (context, { query: { msisdn } }) => ({
      msisdn,
      operator: getOperator(context, msisdn),
    }),
  },
];
