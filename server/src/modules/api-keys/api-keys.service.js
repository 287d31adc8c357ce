import { defineErrors } from '../../shared/errors.js';
import { generateToken, hashToken } from '../../shared/secrets.js';
import * as repository from './api-keys.repository.js';

export const API_KEY_ROLES = ['admin', 'agent', 'network'];

const apiKeyErrors = defineErrors({
  API_KEY_NOT_FOUND: { status: 404, technical: ({ id }) => `No active API key has id ${id}` },
});

/** Returns the bearer token of the new key; only its hash is stored. */
export async function createApiKey(context, { name, role }) {
  const token = generateToken();
  const createdAt = context.clock.now();
  await repository.insertApiKey(context.db, { name, role, tokenHash: hashToken(token), createdAt });
  return token;
}

/** Resolves a bearer token to `{apiKeyId, name, role}`, or undefined. */
export function findStaffActor(context, token) {
  return repository.selectStaffActor(context.db, { tokenHash: hashToken(token) });
}

export function listApiKeys(context) {
  return repository.selectActiveApiKeys(context.db);
}

export async function revokeApiKey(context, id) {
  const isRevoked = await repository.markApiKeyRevoked(context.db, id, context.clock.now());
  if (!isRevoked) throw apiKeyErrors.API_KEY_NOT_FOUND({ id });
}
