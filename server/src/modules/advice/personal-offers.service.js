import { enqueueJob } from '../../shared/jobs/queue.js';
import { ON_NET_OPERATOR } from '../operators/operators.service.js';
import { listPacks } from '../packs/catalog.service.js';
import { canReceiveOffers, createOffers } from '../packs/offers.service.js';
import { listActiveSubscriptions } from '../subscriptions/subscriptions.service.js';
import { findUser } from '../users/users.service.js';
import { findCheapestCoveringPack } from './pack-fit.js';
import { findUsageProfile } from './usage-profile.service.js';

export const SUBSCRIPTION_PAGE_SIZE = 200;

const DISCOUNT_PERCENT = 20;
const PRICE_STEP_MMK = 100;
const MIN_PACK_VALIDITY_DAYS = 7;

const AMOUNT_FIELD_BY_TYPE = { data: 'dataMB', voice: 'voiceMin' };

function discountPrice(priceMMK) {
  const discountedMMK = (priceMMK * (100 - DISCOUNT_PERCENT)) / 100;
  return Math.ceil(discountedMMK / PRICE_STEP_MMK) * PRICE_STEP_MMK;
}

/** Returns the cheapest pack that covers the usage of one service, or else the largest per day. */
function selectOfferPack(packs, profile, amountField) {
  const serviceProfile = {
    ...profile,
    dataMB: 0,
    voiceMin: 0,
    [amountField]: profile[amountField],
  };
  const getDailyAmount = (pack) => pack[amountField] / pack.validityDays;
  const [largestPack] = packs.toSorted(
    (left, right) => getDailyAmount(right) - getDailyAmount(left),
  );
  return findCheapestCoveringPack(packs, serviceProfile) ?? largestPack;
}

/** Returns at most one data offer and one voice offer, for the services that `profile` uses. */
function deriveOffers(catalog, profile) {
  return Object.entries(AMOUNT_FIELD_BY_TYPE).flatMap(([type, amountField]) => {
    const packs = catalog.filter(
      (pack) => pack.type === type && pack.validityDays >= MIN_PACK_VALIDITY_DAYS,
    );
    if (packs.length === 0 || profile[amountField] === 0) return [];

    const pack = selectOfferPack(packs, profile, amountField);
    return [{ packId: pack.id, priceMMK: discountPrice(pack.priceMMK) }];
  });
}

async function createSubscriptionOffers(context, subscriptionId, catalog) {
  const [user, isDue] = await Promise.all([
    findUser(context, subscriptionId),
    canReceiveOffers(context, subscriptionId),
  ]);
  const profile = user && isDue && (await findUsageProfile(context, subscriptionId));
  if (profile) await createOffers(context, subscriptionId, deriveOffers(catalog, profile));
}

/** Creates offers for the page of subscriptions after `afterId`, and enqueues the next page. */
export async function createPersonalOffers(context, { afterId }) {
  const [subscriptions, catalog] = await Promise.all([
    listActiveSubscriptions(context, { afterId, limit: SUBSCRIPTION_PAGE_SIZE }),
    listPacks(context, ON_NET_OPERATOR),
  ]);
  await Promise.all(subscriptions.map(({ id }) => createSubscriptionOffers(context, id, catalog)));
  if (subscriptions.length < SUBSCRIPTION_PAGE_SIZE) return;

  const lastId = subscriptions.at(-1).id;
  const jobKey = `createPersonalOffers:${lastId}`;
  await enqueueJob(context, 'createPersonalOffers', { afterId: lastId }, { jobKey });
}
