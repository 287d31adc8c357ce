import { claimCoinGrant } from '../../src/modules/coins/coins.service.js';
import { getGemHuntStatus } from '../../src/modules/gem-hunt/progress.service.js';
import { spinWheel } from '../../src/modules/wheel/wheel.service.js';
import { findGems, playArcadeGame, unlockGemLevels } from '../factories/games.js';
import { buildPayment } from '../factories/subscribers.js';

const UNLOCKED_LEVEL_COUNT = 5;
const FOUND_GEM_COUNT = 3;

const PLAYS = [
  // daysAgo, gameId, score
  [4, 'stack', 18],
  [3, 'pairs', 260],
  [1, 'chinlone', 21],
];

export default [
  ...PLAYS.map(([daysAgo, gameId, score]) => ({
    daysAgo,
    time: '20:40',
    async run(context, { regular }) {
      await claimCoinGrant(context, regular.subscriptionId);
      await spinWheel(context, regular, buildPayment(regular));
      await playArcadeGame(context, regular, gameId, Math.floor(score / 3));
      await playArcadeGame(context, regular, gameId, score);
    },
  })),
  {
    daysAgo: 0,
    async run(context, { regular }) {
      const { unlockedLevels } = await getGemHuntStatus(context, regular.subscriptionId);
      await unlockGemLevels(context, regular, UNLOCKED_LEVEL_COUNT - unlockedLevels);
      await findGems(context, regular, FOUND_GEM_COUNT);
    },
  },
];
