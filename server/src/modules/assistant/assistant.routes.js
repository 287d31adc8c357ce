import { listOf } from '../../shared/http/fields.js';
import { assistantMessageDto, questionBody } from './assistant.dto.js';
import { answerQuestion, getOpeningMessages } from './assistant.service.js';

export const assistantRoutes = [
  {
    method: 'get',
    path: '/assistant/greeting',
    summary: 'Get the opening messages, with promotions and untried features',
    access: 'subscriber',
    response: listOf(assistantMessageDto),
    handle: async (context, { actor, language }) => ({
      items: await getOpeningMessages(context, actor, language),
    }),
  },
  {
    method: 'post',
    path: '/assistant/questions',
    summary: 'Answer a typed question or a chip from live account data',
    access: 'subscriber',
    body: questionBody,
    response: assistantMessageDto,
    handle: (context, { actor, body, language }) => answerQuestion(context, actor, body, language),
  },
];
