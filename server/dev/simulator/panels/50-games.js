import { z } from 'zod';
import { parseMyanmarDate } from '../../../src/contract/myanmar-time.js';
import { getCampaignId, shiftCampaignId } from '../../../src/modules/gem-hunt/campaigns.js';
import { drawGemHuntWinners } from '../../../src/modules/gem-hunt/draws.service.js';
import { LEVEL_COUNT } from '../../../src/modules/gem-hunt/levels.js';
import { msisdnField } from '../../../src/modules/operators/operators.dto.js';
import { getActiveSubscription } from '../../../src/modules/subscriptions/subscriptions.service.js';
import { integerField } from '../../../src/shared/http/fields.js';
import { TEST_LOGINS } from '../../data/test-logins.js';
import {
  claimPastCoinGrants,
  findGems,
  unlockGemLevels,
  withClockAt,
} from '../../factories/games.js';

const { msisdn: DEFAULT_MSISDN } = TEST_LOGINS.regular;

async function getPlayer(context, msisdn) {
  return { subscriptionId: (await getActiveSubscription(context, msisdn)).id };
}

export default {
  title: 'Games',
  actions: {
    advanceGemHunt: {
      label: 'Unlock levels and find gems',
      fields: { msisdn: DEFAULT_MSISDN, levelCount: 1, gemCount: 0 },
      schema: z.object({
        msisdn: msisdnField(),
        levelCount: integerField({ min: 0, max: LEVEL_COUNT }),
        gemCount: integerField({ min: 0, max: LEVEL_COUNT }).default(0),
      }),
      async run(context, { msisdn, levelCount, gemCount }) {
        const player = await getPlayer(context, msisdn);
        await unlockGemLevels(context, player, levelCount);
        await findGems(context, player, gemCount);
      },
    },
    winLastGemHunt: {
      label: "Finish last month's hunt and run its draw (once per database)",
      fields: { msisdn: DEFAULT_MSISDN },
      schema: z.object({ msisdn: msisdnField() }),
      async run(context, { msisdn }) {
        const player = await getPlayer(context, msisdn);
        const campaignId = shiftCampaignId(getCampaignId(context.clock.now()), -1);
        const pastContext = withClockAt(context, parseMyanmarDate(`${campaignId}-01`));
        await unlockGemLevels(pastContext, player, LEVEL_COUNT);
        await findGems(pastContext, player, LEVEL_COUNT);
        await drawGemHuntWinners(context);
      },
    },
    claimPastCoinGrants: {
      label: 'Collect free coins on past days',
      fields: { msisdn: DEFAULT_MSISDN, dayCount: 1 },
      schema: z.object({ msisdn: msisdnField(), dayCount: integerField({ min: 1, max: 30 }) }),
      run: async (context, { msisdn, dayCount }) =>
        claimPastCoinGrants(context, await getPlayer(context, msisdn), dayCount),
    },
  },
};
