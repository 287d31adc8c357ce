import { and, eq, gte, isNull, lt, or } from 'drizzle-orm';
import { arcadeBestScores, arcadePlays } from './arcade.schema.js';

/** Selects the plays that are open or were settled at `time` or later. */
export function selectPlaysSince(db, subscriptionId, time) {
  return db
    .select()
    .from(arcadePlays)
    .where(
      and(
        eq(arcadePlays.subscriptionId, subscriptionId),
        or(isNull(arcadePlays.settledAt), gte(arcadePlays.settledAt, time)),
      ),
    );
}

export async function selectPlay(db, subscriptionId, id) {
  const [row] = await db
    .select()
    .from(arcadePlays)
    .where(and(eq(arcadePlays.id, id), eq(arcadePlays.subscriptionId, subscriptionId)));
  return row;
}

export async function insertPlay(db, values) {
  const [row] = await db.insert(arcadePlays).values(values).returning();
  return row;
}

export async function updatePlay(db, id, values) {
  const [row] = await db.update(arcadePlays).set(values).where(eq(arcadePlays.id, id)).returning();
  return row;
}

export async function deletePlaysSettledBefore(db, time) {
  await db.delete(arcadePlays).where(lt(arcadePlays.settledAt, time));
}

export function selectBestScores(db, subscriptionId) {
  return db
    .select()
    .from(arcadeBestScores)
    .where(eq(arcadeBestScores.subscriptionId, subscriptionId));
}

/** Resolves to false, and changes nothing, unless `values.score` exceeds the stored score. */
export async function raiseBestScore(db, values) {
  const rows = await db
    .insert(arcadeBestScores)
    .values(values)
    .onConflictDoUpdate({
      target: [arcadeBestScores.subscriptionId, arcadeBestScores.gameId],
      set: { score: values.score },
      setWhere: lt(arcadeBestScores.score, values.score),
    })
    .returning();
  return rows.length > 0;
}

export async function deleteBestScores(db, subscriptionId) {
  await db.delete(arcadeBestScores).where(eq(arcadeBestScores.subscriptionId, subscriptionId));
}
