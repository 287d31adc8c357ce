import { idParams, listOf } from '../../shared/http/fields.js';
import { presentSession, sessionDto } from './sessions.dto.js';
import { listSessions, revokeOtherSessions, revokeSession } from './sessions.service.js';

export const sessionRoutes = [
  {
    method: 'get',
    path: '/sessions',
    summary: 'List the signed-in devices, most recently used first',
    access: 'subscriber',
    response: listOf(sessionDto),
    async handle(context, { actor }) {
      const sessions = await listSessions(context, actor.userId);
      return { items: sessions.map((session) => presentSession(session, actor)) };
    },
  },
  {
    method: 'delete',
    path: '/sessions/{id}',
    summary: 'Sign out one device',
    access: 'subscriber',
    params: idParams,
    handle: (context, { actor, params }) => revokeSession(context, actor, params.id),
  },
  {
    method: 'post',
    path: '/auth/sign-out-others',
    summary: 'Sign out every device except the calling one',
    access: 'subscriber',
    handle: (context, { actor }) => revokeOtherSessions(context, actor),
  },
];
