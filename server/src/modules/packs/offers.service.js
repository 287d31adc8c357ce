import { addDays, getStartOfDay } from '../../contract/myanmar-time.js';
import * as repository from './offers.repository.js';
import { packErrors } from './packs.errors.js';

const OFFER_VALIDITY_DAYS = 3;
const OFFER_COOLDOWN_DAYS = 4;

/** Lists the unused, unexpired offers whose pack is on sale at a higher price. */
export async function listOffers(context, subscriptionId) {
  const rows = await repository.selectOpenOffers(context.db, subscriptionId, context.clock.now());
  return rows.map(({ id, priceMMK, expiresAt, pack }) => ({ id, priceMMK, expiresAt, pack }));
}

export async function getOffer(context, subscriptionId, offerId) {
  const offer = (await listOffers(context, subscriptionId)).find(({ id }) => id === offerId);
  if (!offer) throw packErrors.OFFER_NOT_FOUND();
  return offer;
}

/** Uses the offer in the caller's transaction, and resolves to its pack at the offer price. */
export async function redeemOffer(context, { subscriptionId, offerId, transactionId }) {
  const offer = await getOffer(context, subscriptionId, offerId);
  const isRedeemed = await repository.updateOfferAsUsed(context.db, offerId, transactionId);
  if (!isRedeemed) throw packErrors.OFFER_NOT_FOUND();
  return { ...offer.pack, priceMMK: offer.priceMMK };
}

const getCooldownStart = (context) => addDays(context.clock.now(), -OFFER_COOLDOWN_DAYS);

/** Resolves to false until OFFER_COOLDOWN_DAYS after the last offer's expiry, used or not. */
export async function canReceiveOffers(context, subscriptionId) {
  const lastOffer = await repository.selectLastOfferExpiry(context.db, subscriptionId);
  return !lastOffer || lastOffer.expiresAt <= getCooldownStart(context);
}

/**
 * Creates offers that end at midnight in Myanmar. A pack is offered once for each expiry time.
 * @param {{packId: string, priceMMK: number}[]} drafts
 */
export async function createOffers(context, subscriptionId, drafts) {
  if (drafts.length === 0) return;

  const expiresAt = addDays(getStartOfDay(context.clock.now()), OFFER_VALIDITY_DAYS);
  const rows = drafts.map((draft) => ({ ...draft, subscriptionId, expiresAt }));
  await repository.insertOffers(context.db, rows);
}

/** Used offers stay until they are pruned, so that signing up again does not end the cooldown. */
export function withdrawOffers(context, subscriptionId) {
  return repository.deleteUnusedOffers(context.db, subscriptionId);
}

export function pruneOffers(context) {
  return repository.deleteExpiredOffers(context.db, getCooldownStart(context));
}
