import { createPersonalOffers } from '../../src/modules/advice/personal-offers.service.js';
import { savePacks } from '../../src/modules/packs/catalog.service.js';
import { OFF_NET_PACKS, SEINPAN_PACKS } from '../data/packs.js';
import { buyRenewingPack } from '../factories/renewals.js';
import { topUp } from '../factories/subscribers.js';

export default [
  { daysAgo: 90, run: (context) => savePacks(context, Object.values(OFF_NET_PACKS)) },
  {
    daysAgo: 4,
    time: '18:26',
    async run(context, { regular }) {
      const pack = SEINPAN_PACKS['talk-120'];
      await topUp(context, regular, pack.priceMMK);
      await buyRenewingPack(context, regular, pack);
    },
  },
  { daysAgo: 0, time: '01:00', run: (context) => createPersonalOffers(context, {}) },
];
