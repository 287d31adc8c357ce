import { idParams } from '../../shared/http/fields.js';
import { arcadeDto, openPlayBody, playDto, settlePlayBody, toPlayDto } from './arcade.dto.js';
import { getArcadeStatus, openPlay, settlePlay } from './arcade.service.js';

export const arcadeRoutes = [
  {
    method: 'get',
    path: '/games/arcade',
    summary: 'List the arcade games with their cost, reward rule and best score',
    access: 'subscriber',
    response: arcadeDto,
    handle: (context, { actor }) => getArcadeStatus(context, actor.subscriptionId),
  },
  {
    method: 'post',
    path: '/games/arcade/plays',
    summary: "Pay for a play, or get the game's unsettled play at no cost",
    access: 'subscriber',
    body: openPlayBody,
    response: playDto,
    handle: async (context, { actor, body }) =>
      toPlayDto(await openPlay(context, actor.subscriptionId, body.gameId)),
  },
  {
    method: 'post',
    path: '/games/arcade/plays/{id}/settle',
    summary: "Report a play's score and collect its reward once",
    access: 'subscriber',
    params: idParams,
    body: settlePlayBody,
    response: playDto,
    handle: async (context, { actor, params, body }) =>
      toPlayDto(await settlePlay(context, actor.subscriptionId, params.id, body.score)),
  },
];
