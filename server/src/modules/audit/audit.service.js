import { hash } from 'node:crypto';
import { ApiError } from '../../shared/errors.js';
import { buildPage, PAGE_SIZE } from '../../shared/http/paging.js';
import { isSecretField } from '../../shared/secrets.js';
import * as repository from './audit.repository.js';

/** Returns `value` with secrets masked and a file reduced to its digest. */
function redactInput(value, field = '') {
  if (isSecretField(field)) return '[redacted]';
  if (Buffer.isBuffer(value)) return { byteCount: value.length, sha256: hash('sha256', value) };
  if (Array.isArray(value)) return value.map((item) => redactInput(item));
  if (value === null || typeof value !== 'object' || value instanceof Date) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, redactInput(item, key)]),
  );
}

/** A failure here must not hide the write's own result, so it leaves the outcome null. */
function saveOutcome(context, sequence, outcome) {
  return repository
    .updateOutcome(context.db, sequence, outcome)
    .catch((error) => context.logger.error({ error, sequence }, 'Audit outcome was not saved'));
}

/**
 * Calls `performWrite` after its audit entry has committed, so that no write is ever unrecorded.
 * The entry then gets the outcome: `OK` or an error code.
 */
export async function runAudited(context, { actor, action, input, requestId }, performWrite) {
  const sequence = await repository.insertAuditEntry(context.db, {
    apiKeyId: actor?.apiKeyId,
    apiKeyName: actor?.name,
    action,
    input: redactInput(input),
    requestId,
    createdAt: context.clock.now(),
  });
  try {
    const result = await performWrite();
    await saveOutcome(context, sequence, 'OK');
    return result;
  } catch (error) {
    await saveOutcome(context, sequence, error instanceof ApiError ? error.code : 'INTERNAL_ERROR');
    throw error;
  }
}

export async function listAuditEntries(context, { apiKeyId, cursor }) {
  const limit = PAGE_SIZE + 1;
  const rows = await repository.selectAuditEntries(context.db, { apiKeyId, cursor, limit });
  return buildPage(rows, (row) => row);
}
