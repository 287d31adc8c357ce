import { savePacks } from '../../src/modules/packs/catalog.service.js';
import { SEINPAN_PACKS } from '../data/packs.js';
import { TEST_LOGINS } from '../data/test-logins.js';
import { buyPack, createSubscriber, topUp } from '../factories/subscribers.js';

const PURCHASES = [
  // login, daysAgo, time, top-up in MMK, pack id
  ['regular', 30, '08:12', 20_000, 'combo-month'],
  ['regular', 24, '19:40', 0, 'weekly-3'],
  ['regular', 17, '12:05', 10_000, 'combo-month'],
  ['regular', 9, '09:31', 5000, 'talk-120'],
  ['regular', 2, '20:18', 5000, 'weekly-3'],
  ['family', 26, '10:02', 3000, 'talk-120'],
  ['family', 6, '16:45', 2000, 'combo-week'],
  ['heavy', 28, '07:50', 100_000, 'combo-max'],
  ['heavy', 14, '21:10', 0, 'combo-max'],
  ['heavy', 3, '13:25', 50_000, 'combo-max'],
];

export default [
  { daysAgo: 90, run: (context) => savePacks(context, Object.values(SEINPAN_PACKS)) },
  ...Object.entries(TEST_LOGINS).map(([login, options]) => ({
    daysAgo: Math.min(90, options.activeDays),
    async run(context, actors) {
      const activeDays = Math.max(0, options.activeDays - 90);
      actors[login] = await createSubscriber(context, { ...options, activeDays });
    },
  })),
  ...PURCHASES.map(([login, daysAgo, time, topupMMK, packId]) => ({
    daysAgo,
    time,
    async run(context, actors) {
      await topUp(context, actors[login], topupMMK);
      await buyPack(context, actors[login], SEINPAN_PACKS[packId]);
    },
  })),
];
