import { eq, lte } from 'drizzle-orm';
import { otpChallenges } from './otp.schema.js';

export async function upsertChallenge(db, values) {
  await db
    .insert(otpChallenges)
    .values(values)
    .onConflictDoUpdate({ target: otpChallenges.key, set: values });
}

export async function selectChallenge(db, key) {
  const [row] = await db.select().from(otpChallenges).where(eq(otpChallenges.key, key));
  return row;
}

export async function deleteChallenge(db, key) {
  await db.delete(otpChallenges).where(eq(otpChallenges.key, key));
}

export async function deleteRecipientChallenges(db, recipientHash) {
  await db.delete(otpChallenges).where(eq(otpChallenges.recipientHash, recipientHash));
}

export async function deleteExpiredChallenges(db, now) {
  await db.delete(otpChallenges).where(lte(otpChallenges.expiresAt, now));
}
