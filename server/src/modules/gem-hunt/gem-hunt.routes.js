import { idParams } from '../../shared/http/fields.js';
import { digCell, openAttempt } from './attempts.service.js';
import { attemptBody, attemptDto, digBody, gemHuntDto } from './gem-hunt.dto.js';
import { getGemHuntStatus } from './progress.service.js';

export const gemHuntRoutes = [
  {
    method: 'get',
    path: '/games/gem-hunt',
    summary: "Get the campaign, the subscriber's progress and the previous campaign's draw",
    access: 'subscriber',
    response: gemHuntDto,
    handle: (context, { actor }) => getGemHuntStatus(context, actor.subscriptionId),
  },
  {
    method: 'post',
    path: '/games/gem-hunt/attempts',
    summary: "Resume a level's active attempt, or start one",
    access: 'subscriber',
    body: attemptBody,
    response: attemptDto,
    handle: (context, { actor, body }) => openAttempt(context, actor.subscriptionId, body.level),
  },
  {
    method: 'post',
    path: '/games/gem-hunt/attempts/{id}/digs',
    summary: 'Dig a cell and learn its distance from the gem; a repeated cell uses no dig',
    access: 'subscriber',
    params: idParams,
    body: digBody,
    response: attemptDto,
    handle: (context, { actor, params, body }) =>
      digCell(context, actor.subscriptionId, params.id, body.cellIndex),
  },
];
