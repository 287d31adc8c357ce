import { ussdReplyDto, ussdRequestBody } from './short-codes.dto.js';
import { answerUssdRequest } from './short-codes.service.js';

export const shortCodeRoutes = [
  {
    method: 'post',
    path: '/network/ussd',
    summary: 'Answer a dialed short code: balance, card top-up or emergency credit',
    access: 'network',
    body: ussdRequestBody,
    response: ussdReplyDto,
    handle: (context, { body }) => answerUssdRequest(context, body),
  },
];
