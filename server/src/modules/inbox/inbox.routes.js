import { buildPage, pageOf } from '../../shared/http/paging.js';
import { inboxEntryDto, inboxQuery, markReadBody, presentInboxEntry } from './inbox.dto.js';
import { listInboxEntries, markEntriesRead } from './inbox.service.js';

export const inboxRoutes = [
  {
    method: 'get',
    path: '/inbox',
    summary: 'List the inbox, newest first',
    access: 'subscriber',
    query: inboxQuery,
    response: pageOf(inboxEntryDto),
    async handle(context, { actor, query }) {
      const entries = await listInboxEntries(context, actor.subscriptionId, query.cursor);
      return buildPage(entries, presentInboxEntry);
    },
  },
  {
    method: 'post',
    path: '/inbox/read',
    summary: 'Mark an entry and all earlier entries as read',
    access: 'subscriber',
    body: markReadBody,
    handle: (context, { actor, body }) =>
      markEntriesRead(context, actor.subscriptionId, body.lastEntryId),
  },
];
