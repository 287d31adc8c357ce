import { tap } from './app';
import { callApi, createSubscriber, runAction } from './simulator';

export const MPT_NUMBER = '09 421 234 567';

/** Finds a catalog card by its pack's name. */
export const getPackCard = (page, name) =>
  page.getByRole('button', { name: RegExp(`^${name},`) }).last();

export async function tapRepeatedly(page, name, tapCount) {
  for (let index = 0; index < tapCount; index += 1) await tap(page, name);
}

export async function createWalletHolder() {
  const subscriber = await createSubscriber({ mainMMK: 5000 });
  const wallet = await runAction('createWallet', { msisdn: subscriber.msisdn, balanceMMK: 20_000 });
  return { ...subscriber, walletPin: wallet.walletPin };
}

/** Makes a subscriber with an offer of Monthly 5 for 3,900 MMK. */
export async function createOfferHolder() {
  const subscriber = await createSubscriber({ mainMMK: 10_000 });
  const offer = { msisdn: subscriber.msisdn, packId: 'monthly-5', priceMMK: 3900 };
  const { offerId } = await runAction('createOffer', offer);
  return { ...subscriber, offerId };
}

/** Makes a subscriber who has bought Weekly 3 (1,500 MMK) with auto-renewal out of `mainMMK`. */
export async function createRenewingSubscriber(mainMMK) {
  const subscriber = await createSubscriber({ mainMMK });
  await callApi(subscriber, 'POST', '/packs/purchase', {
    packId: 'weekly-3',
    paymentSource: 'main',
    expectedPriceMMK: 1500,
    autoRenew: true,
  });
  return subscriber;
}
