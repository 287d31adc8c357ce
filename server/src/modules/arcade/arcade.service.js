import { calculateRewardCoins } from '../../contract/arcade-reward.js';
import { addDays, getStartOfDay, SECOND_MS } from '../../contract/myanmar-time.js';
import { postCoinEntry, runWithCoinAccount } from '../coins/coins.service.js';
import { arcadeErrors } from './arcade.errors.js';
import * as repository from './arcade.repository.js';

const PLAY_COST_COINS = 10;
const MAX_REWARD_COINS = 15;
const DAILY_REWARD_LIMIT_COINS = 100;
const PLAY_RETENTION_DAYS = 7;

/** `maxPointsPerSecond` is above the rate that each game's rules allow a person to reach. */
const GAMES = {
  pairs: { pointsPerCoin: 20, maxPointsPerSecond: 120 },
  stack: { pointsPerCoin: 2, maxPointsPerSecond: 10 },
  chinlone: { pointsPerCoin: 2, maxPointsPerSecond: 10 },
};

export const GAME_IDS = Object.keys(GAMES);

function getRewardRule(gameId) {
  return { pointsPerCoin: GAMES[gameId].pointsPerCoin, maxRewardCoins: MAX_REWARD_COINS };
}

async function summarizeDay(context, subscriptionId) {
  const dayStart = getStartOfDay(context.clock.now());
  const plays = await repository.selectPlaysSince(context.db, subscriptionId, dayStart);
  const hasUsedFreePlay = plays.some((play) => play.costCoins === 0 && play.openedAt >= dayStart);
  const wonCoins = plays.reduce((sum, play) => sum + (play.rewardCoins ?? 0), 0);
  return {
    nextCostCoins: hasUsedFreePlay ? PLAY_COST_COINS : 0,
    remainingRewardCoins: DAILY_REWARD_LIMIT_COINS - wonCoins,
    findOpenPlay: (gameId) => plays.find((play) => play.gameId === gameId && !play.settledAt),
  };
}

export async function getArcadeStatus(context, subscriptionId) {
  const [day, bestScores] = await Promise.all([
    summarizeDay(context, subscriptionId),
    repository.selectBestScores(context.db, subscriptionId),
  ]);
  return {
    playCostCoins: PLAY_COST_COINS,
    dailyRewardLimitCoins: DAILY_REWARD_LIMIT_COINS,
    remainingRewardCoins: day.remainingRewardCoins,
    games: GAME_IDS.map((id) => ({
      id,
      ...getRewardRule(id),
      costCoins: day.findOpenPlay(id) ? 0 : day.nextCostCoins,
      hasOpenPlay: Boolean(day.findOpenPlay(id)),
      bestScore: bestScores.find((row) => row.gameId === id)?.score ?? 0,
    })),
  };
}

/** Charges for a play. An open play is returned instead, so that a lost response costs nothing. */
export function openPlay(context, subscriptionId, gameId) {
  return runWithCoinAccount(context, subscriptionId, async (context, account) => {
    const { nextCostCoins: costCoins, findOpenPlay } = await summarizeDay(context, subscriptionId);
    const existingPlay = findOpenPlay(gameId);
    if (existingPlay) return existingPlay;

    if (costCoins > 0) {
      await postCoinEntry(context, account, { delta: -costCoins, reason: 'play', gameId });
    }
    const openedAt = context.clock.now();
    return repository.insertPlay(context.db, { subscriptionId, gameId, costCoins, openedAt });
  });
}

function limitScore(play, reportedScore, now) {
  const elapsedSeconds = Math.max(0, Math.ceil((now - play.openedAt) / SECOND_MS));
  return Math.min(reportedScore, elapsedSeconds * GAMES[play.gameId].maxPointsPerSecond);
}

/** Ends a play and pays its reward once. A repeated call gets the first result. */
export function settlePlay(context, subscriptionId, playId, reportedScore) {
  return runWithCoinAccount(context, subscriptionId, async (context, account) => {
    const play = await repository.selectPlay(context.db, subscriptionId, playId);
    if (!play) throw arcadeErrors.PLAY_NOT_FOUND();
    if (play.settledAt) return play;

    const { gameId } = play;
    const settledAt = context.clock.now();
    const score = limitScore(play, reportedScore, settledAt);
    const { remainingRewardCoins } = await summarizeDay(context, subscriptionId);
    const earnedCoins = calculateRewardCoins(getRewardRule(gameId), score);
    const rewardCoins = Math.min(earnedCoins, remainingRewardCoins);
    if (rewardCoins > 0) {
      await postCoinEntry(context, account, { delta: rewardCoins, reason: 'reward', gameId });
    }
    const isBestScore =
      score > 0 && (await repository.raiseBestScore(context.db, { subscriptionId, gameId, score }));
    return repository.updatePlay(context.db, playId, {
      score,
      rewardCoins,
      isBestScore,
      settledAt,
    });
  });
}

export function eraseBestScores(context, subscriptionId) {
  return repository.deleteBestScores(context.db, subscriptionId);
}

export function pruneArcadePlays(context) {
  const oldestTime = addDays(context.clock.now(), -PLAY_RETENTION_DAYS);
  return repository.deletePlaysSettledBefore(context.db, oldestTime);
}
