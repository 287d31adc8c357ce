import { z } from 'zod';
import { addMilliseconds } from '../../../src/contract/myanmar-time.js';
import { createPersonalOffers } from '../../../src/modules/advice/personal-offers.service.js';
import { msisdnField } from '../../../src/modules/operators/operators.dto.js';
import {
  NOTICE_PERIOD_MS,
  processRenewal,
} from '../../../src/modules/renewals/due-renewals.service.js';
import { getActiveSubscription } from '../../../src/modules/subscriptions/subscriptions.service.js';
import { priceField } from '../../../src/modules/transactions/prices.dto.js';
import { SEINPAN_PACKS } from '../../data/packs.js';
import { TEST_LOGINS } from '../../data/test-logins.js';
import { createOffer } from '../../factories/offers.js';
import { rescheduleRenewals } from '../../factories/renewals.js';

function buildRenewalAction(label, { leadMs, isNoticeSent }) {
  return {
    label,
    fields: { msisdn: TEST_LOGINS.regular.msisdn },
    schema: z.object({ msisdn: msisdnField() }),
    async run(context, { msisdn }) {
      const { id } = await getActiveSubscription(context, msisdn);
      const renewsAt = addMilliseconds(context.clock.now(), leadMs);
      const payloads = await rescheduleRenewals(context, id, { renewsAt, isNoticeSent });
      for (const payload of payloads) await processRenewal(context, payload);
      return { renewalCount: payloads.length };
    },
  };
}

export default {
  title: 'Offers and auto-renewal',
  actions: {
    createOffer: {
      label: 'Make an offer',
      fields: { msisdn: TEST_LOGINS.regular.msisdn, packId: 'monthly-5', priceMMK: 3900 },
      schema: z.object({
        msisdn: msisdnField(),
        packId: z.enum(Object.keys(SEINPAN_PACKS)),
        priceMMK: priceField(),
      }),
      async run(context, { msisdn, ...draft }) {
        const { id } = await getActiveSubscription(context, msisdn);
        const offer = await createOffer(context, id, draft);
        if (!offer) throw new Error(`priceMMK ${draft.priceMMK} is not below the catalog price`);
        return { offerId: offer.id };
      },
    },
    runOfferJob: {
      label: 'Run the daily offer job',
      fields: {},
      schema: z.object({}),
      run: (context) => createPersonalOffers(context, {}),
    },
    sendRenewalNotice: buildRenewalAction('Skip to 24 hours before the renewal', {
      leadMs: NOTICE_PERIOD_MS,
      isNoticeSent: false,
    }),
    runRenewal: buildRenewalAction('Skip to the renewal', { leadMs: 0, isNoticeSent: true }),
  },
};
