import { addDays, addMilliseconds, MINUTE_MS } from '../../src/contract/myanmar-time.js';
import { openPlay, settlePlay } from '../../src/modules/arcade/arcade.service.js';
import { claimCoinGrant } from '../../src/modules/coins/coins.service.js';
import { digCell, openAttempt } from '../../src/modules/gem-hunt/attempts.service.js';
import { unlockNextLevel } from '../../src/modules/gem-hunt/progress.service.js';
import { chooseDig } from '../gem-solver.js';
import { createManualClock } from '../stand-ins/manual-clock.js';

export const withClockAt = (context, time) => ({ ...context, clock: createManualClock(time) });

export async function unlockGemLevels(context, { subscriptionId }, levelCount) {
  for (let index = 0; index < levelCount; index += 1) {
    await unlockNextLevel(context, { payerSubscriptionId: subscriptionId });
  }
}

/** Wins the levels from 1 to `gemCount`, which must be unlocked. */
export async function findGems(context, { subscriptionId }, gemCount) {
  for (let level = 1; level <= gemCount; level += 1) {
    let attempt = await openAttempt(context, subscriptionId, level);
    while (attempt.status === 'active') {
      attempt = await digCell(context, subscriptionId, attempt.id, chooseDig(attempt));
    }
  }
}

/** Collects the free coins on each of the `dayCount` days before today. */
export async function claimPastCoinGrants(context, { subscriptionId }, dayCount) {
  for (let daysAgo = dayCount; daysAgo > 0; daysAgo -= 1) {
    const pastContext = withClockAt(context, addDays(context.clock.now(), -daysAgo));
    await claimCoinGrant(pastContext, subscriptionId);
  }
}

/** Opens a play now and settles it a minute later. */
export async function playArcadeGame(context, { subscriptionId }, gameId, score) {
  const play = await openPlay(context, subscriptionId, gameId);
  const laterContext = withClockAt(context, addMilliseconds(context.clock.now(), MINUTE_MS));
  return settlePlay(laterContext, subscriptionId, play.id, score);
}
