import { and, eq, isNull, lt, notInArray, sql } from 'drizzle-orm';
import { matchesEntry } from './gem-hunt.repository.js';
import { gemDraws, gemProgress, gemWinners } from './gem-hunt.schema.js';
import { LEVEL_COUNT } from './levels.js';

const hasFinished = eq(gemProgress.gemsFound, LEVEL_COUNT);
const isFinisherOf = (campaignId) => and(eq(gemProgress.campaignId, campaignId), hasFinished);

export const countFinishers = (db, campaignId) => db.$count(gemProgress, isFinisherOf(campaignId));

/** Selects the campaigns before `currentCampaignId` that have a finisher and no draw. */
export function selectUndrawnCampaigns(db, currentCampaignId) {
  const drawnCampaignIds = db.select({ campaignId: gemDraws.campaignId }).from(gemDraws);
  return db
    .selectDistinct({ campaignId: gemProgress.campaignId })
    .from(gemProgress)
    .where(
      and(
        hasFinished,
        lt(gemProgress.campaignId, currentCampaignId),
        notInArray(gemProgress.campaignId, drawnCampaignIds),
      ),
    );
}

/** Resolves to false if the campaign has a draw. */
export async function insertDraw(db, values) {
  const rows = await db.insert(gemDraws).values(values).onConflictDoNothing().returning();
  return rows.length > 0;
}

export async function selectDraw(db, campaignId) {
  const [row] = await db.select().from(gemDraws).where(eq(gemDraws.campaignId, campaignId));
  return row;
}

/** Orders by gen_random_uuid(), which unlike random() is cryptographically secure. */
export async function insertRandomWinners(db, campaignId, winnerCount) {
  const { subscriptionId } = gemProgress;
  await db.insert(gemWinners).select(
    db
      .select({
        subscriptionId,
        campaignId: gemProgress.campaignId,
        paidAt: sql`null`.as('paid_at'),
      })
      .from(gemProgress)
      .where(isFinisherOf(campaignId))
      .orderBy(sql`gen_random_uuid()`)
      .limit(winnerCount),
  );
}

export async function isWinner(db, entry) {
  return (await db.$count(gemWinners, matchesEntry(gemWinners, entry))) > 0;
}

export function selectUnpaidWinners(db, campaignId) {
  return db
    .select()
    .from(gemWinners)
    .where(and(eq(gemWinners.campaignId, campaignId), isNull(gemWinners.paidAt)));
}

export async function markWinnerPaid(db, entry, paidAt) {
  await db.update(gemWinners).set({ paidAt }).where(matchesEntry(gemWinners, entry));
}
