import { httpErrors } from './http.errors.js';

/** The API key roles that each staff `access` level admits. */
export const ROLES_BY_ACCESS = {
  admin: ['admin'],
  agent: ['admin', 'agent'],
  network: ['network'],
};

export const isStaffPath = (path) => /^\/(admin|network)\//.test(path);

export const isStaffWrite = ({ method, path }) => method !== 'get' && path.startsWith('/admin/');

/**
 * Resolves the caller of a route. `access` is `public`, `optional` (a session if the token is valid),
 * `subscriber`, or a key of ROLES_BY_ACCESS.
 */
export async function authenticateRequest(context, authenticators, access, request) {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (access === 'public') return undefined;

  const roles = ROLES_BY_ACCESS[access];
  const findActor = roles ? authenticators.findStaffActor : authenticators.findSubscriberActor;
  const actor = token && (await findActor(context, token));
  if (!actor && access !== 'optional') throw httpErrors.UNAUTHENTICATED();
  if (roles && !roles.includes(actor.role)) throw httpErrors.ROLE_FORBIDDEN({ role: actor.role });
  return actor;
}
