import { and, desc, eq, lt } from 'drizzle-orm';
import { auditEntries } from './audit.schema.js';

export async function insertAuditEntry(db, values) {
  const [row] = await db
    .insert(auditEntries)
    .values(values)
    .returning({ sequence: auditEntries.sequence });
  return row.sequence;
}

export async function updateOutcome(db, sequence, outcome) {
  await db.update(auditEntries).set({ outcome }).where(eq(auditEntries.sequence, sequence));
}

export function selectAuditEntries(db, { apiKeyId, cursor, limit }) {
  return db
    .select()
    .from(auditEntries)
    .where(and(lt(auditEntries.sequence, cursor), apiKeyId && eq(auditEntries.apiKeyId, apiKeyId)))
    .orderBy(desc(auditEntries.sequence))
    .limit(limit);
}
