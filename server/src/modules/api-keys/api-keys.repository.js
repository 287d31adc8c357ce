import { and, eq, isNull } from 'drizzle-orm';
import { param, prepareRowQuery } from '../../shared/db/queries.js';
import { apiKeys } from './api-keys.schema.js';

const isActive = isNull(apiKeys.revokedAt);
const actorColumns = { apiKeyId: apiKeys.id, name: apiKeys.name, role: apiKeys.role };

export const selectStaffActor = prepareRowQuery((db) =>
  db
    .select(actorColumns)
    .from(apiKeys)
    .where(and(eq(apiKeys.tokenHash, param('tokenHash')), isActive)),
);

export function selectActiveApiKeys(db) {
  return db.select(actorColumns).from(apiKeys).where(isActive).orderBy(apiKeys.createdAt);
}

export async function insertApiKey(db, values) {
  await db.insert(apiKeys).values(values);
}

export async function markApiKeyRevoked(db, id, revokedAt) {
  const { rowCount } = await db
    .update(apiKeys)
    .set({ revokedAt })
    .where(and(eq(apiKeys.id, id), isActive));
  return rowCount > 0;
}
