import { getField, getText, tap } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import {
  createOfferHolder,
  createRenewingSubscriber,
  createWalletHolder,
  getPackCard,
  MPT_NUMBER,
} from '../support/packs';
import { createSubscriber, getTestLogin, runAction } from '../support/simulator';

const WEEKLY_PACK_NAME = '(Weekly|အပတ်စဉ်) 3';
const DATA_STATES = ['loading', 'error', 'offline'];

const openAnyNumberScreen = (page, t) => tap(page, t('packs.forAnotherNumber'));

async function openRenewingPurchase(page) {
  await getPackCard(page, WEEKLY_PACK_NAME).click();
  await page.getByRole('switch').click();
}

captureScreen('packs', { path: '/packs', states: DATA_STATES });

captureScreen('packs-builder', { path: '/packs?tab=builder', states: ['large-text'] });

captureScreen('packs-confirm', {
  path: '/packs',
  arrange: createWalletHolder,
  act: openRenewingPurchase,
});

captureScreen('packs-receipt', {
  path: '/packs',
  arrange: createWalletHolder,
  async act(page, t) {
    await openRenewingPurchase(page);
    await tap(page, t('common.confirm'));
    await getText(page, t('packs.purchased')).waitFor();
  },
});

captureScreen('packs-any-number', { path: '/packs', act: openAnyNumberScreen });

captureScreen('packs-other-operator', {
  path: '/packs',
  async act(page, t) {
    await openAnyNumberScreen(page, t);
    await getField(page, t('common.phoneNumber')).fill(MPT_NUMBER);
    await getPackCard(page, '(Data|ဒေတာ) 1 GB').waitFor();
  },
});

captureScreen('packs-no-wallet', {
  path: '/packs',
  arrange: () => getTestLogin('fresh'),
  act: openAnyNumberScreen,
});

captureScreen('offer', {
  arrange: createOfferHolder,
  act: (page, t, { offerId }) =>
    page.goto(`/offers/${offerId}`).then(() => getText(page, t('packs.offers.buy')).waitFor()),
});

captureScreen('offer-ended', { path: '/offers/unknown' });

captureScreen('renewals', { path: '/renewals', states: DATA_STATES });

captureScreen('renewals-empty', { path: '/renewals', arrange: () => createSubscriber() });

captureScreen('renewals-skipped', {
  path: '/renewals',
  async arrange() {
    const subscriber = await createRenewingSubscriber(2000);
    await runAction('runRenewal', { msisdn: subscriber.msisdn });
    return subscriber;
  },
});

captureScreen('renewals-stop', {
  path: '/renewals',
  act: (page, t) => getText(page, t('packs.renewals.stop')).click(),
});
