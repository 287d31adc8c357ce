import { createOffers, listOffers } from '../../src/modules/packs/offers.service.js';

/** Offers a catalog pack to the subscription whatever its usage, and resolves to the offer. */
export async function createOffer(context, subscriptionId, { packId, priceMMK }) {
  await createOffers(context, subscriptionId, [{ packId, priceMMK }]);
  return (await listOffers(context, subscriptionId)).find((offer) => offer.pack.id === packId);
}
