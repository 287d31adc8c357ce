import { idParams, listOf } from '../../shared/http/fields.js';
import {
  linkedAccountDto,
  managerDto,
  presentLink,
  renameLinkBody,
} from './linked-accounts.dto.js';
import { listLinks, removeLink, renameLink } from './linked-accounts.service.js';
import { listManagers, revokeManager } from './managers.service.js';

export const linkedAccountRoutes = [
  {
    method: 'get',
    path: '/linked-accounts',
    summary: 'List the numbers that the caller manages',
    access: 'subscriber',
    response: listOf(linkedAccountDto),
    handle: async (context, { actor }) => ({
      items: (await listLinks(context, actor)).map(presentLink),
    }),
  },
  {
    method: 'patch',
    path: '/linked-accounts/{id}',
    summary: 'Change the nickname of a linked number',
    access: 'subscriber',
    params: idParams,
    body: renameLinkBody,
    response: linkedAccountDto,
    handle: async (context, { actor, params, body }) =>
      presentLink(await renameLink(context, actor, { ...params, ...body })),
  },
  {
    method: 'delete',
    path: '/linked-accounts/{id}',
    summary: 'Remove a linked number',
    access: 'subscriber',
    params: idParams,
    handle: (context, { actor, params }) => removeLink(context, actor, params.id),
  },
  {
    method: 'get',
    path: '/managers',
    summary: "List who manages the caller's number",
    access: 'subscriber',
    response: listOf(managerDto),
    handle: async (context, { actor }) => ({ items: await listManagers(context, actor) }),
  },
  {
    method: 'delete',
    path: '/managers/{id}',
    summary: "Revoke a manager's access to the caller's number",
    access: 'subscriber',
    params: idParams,
    handle: (context, { actor, params }) => revokeManager(context, actor, params.id),
  },
];
