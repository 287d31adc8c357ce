import { enterPin, getField, getText, tap, tapRow } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import {
  createBroadbandCustomer,
  createWalletHolder,
  fillAddress,
  holdNumberEnding,
  openAreaPicker,
  placeSimOrder,
} from '../support/retail';
import { createSubscriber, getTestLogin, runAction } from '../support/simulator';

const QUERY_STATES = ['loading', 'error', 'offline'];

async function arrangePosition(page) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 16.81, longitude: 96.14 });
  return getTestLogin('regular');
}

async function arrangeHold() {
  const subscriber = await createWalletHolder(20_000);
  await holdNumberEnding(subscriber, '168');
  return subscriber;
}

async function arrangeOrder() {
  const subscriber = await createWalletHolder(20_000);
  await placeSimOrder(subscriber);
  return subscriber;
}

const openOrderForm = (page, t) => tap(page, t('simOrders.newOrder'));

async function openCancelSheet(page, t) {
  await tapRow(page, t('simOrders.statuses.placed'));
  await tap(page, t('simOrders.cancel'));
}

captureScreen('stores', { path: '/stores', states: QUERY_STATES });
captureScreen('stores-nearest', { path: '/stores', arrange: arrangePosition });
captureScreen('stores-map', {
  path: '/stores',
  arrange: arrangePosition,
  act: (page, t) => tap(page, t('stores.showMap')),
});
captureScreen('stores-sheet', {
  path: '/stores',
  arrange: arrangePosition,
  act: (page) => tapRow(page, /Tamwe|တာမွေ/),
});
captureScreen('stores-empty', {
  path: '/stores',
  act: (page, t) => getField(page, t('stores.search')).fill('Bangkok'),
});

captureScreen('numbers', { path: '/numbers', states: QUERY_STATES });
captureScreen('numbers-results', {
  path: '/numbers',
  arrange: arrangeHold,
  async act(page) {
    await page.getByRole('radio', { name: '8888' }).click();
    await getText(page, /^8 888$/).waitFor();
  },
});
captureScreen('numbers-empty', {
  path: '/numbers',
  async act(page, t) {
    await getField(page, t('numbers.digits')).fill('5555555');
    await getText(page, t('numbers.emptyTitle')).waitFor();
  },
});
captureScreen('numbers-sheet', {
  path: '/numbers',
  act: (page) =>
    page
      .getByRole('button', { name: /^09\s658/ })
      .first()
      .click(),
});
captureScreen('numbers-held', {
  path: '/numbers',
  arrange: arrangeHold,
  act: (page) => tapRow(page, /\d:\d\d:\d\d/),
});

captureScreen('sim-orders', { path: '/sim-orders', states: QUERY_STATES });
captureScreen('sim-orders-empty', { path: '/sim-orders', arrange: () => createSubscriber() });
captureScreen('sim-order-form', {
  path: '/sim-orders',
  height: 1400,
  arrange: arrangeHold,
  async act(page, t) {
    await openOrderForm(page, t);
    await tapRow(page, t('common.continue'));
  },
});
captureScreen('sim-order-regions', {
  path: '/sim-orders',
  async act(page, t) {
    await openOrderForm(page, t);
    await openAreaPicker(page, t, 'simOrders.region');
  },
});
captureScreen('sim-order-confirmation', {
  path: '/sim-orders',
  async act(page, t) {
    await openOrderForm(page, t);
    await fillAddress(page, t);
    await tapRow(page, t('common.continue'));
  },
});
captureScreen('sim-order', {
  path: '/sim-orders',
  height: 1000,
  act: (page, t) => tapRow(page, t('simOrders.statuses.packed')),
  states: ['offline'],
});
captureScreen('sim-order-cancel', {
  path: '/sim-orders',
  arrange: arrangeOrder,
  act: openCancelSheet,
});
captureScreen('sim-order-cancelled', {
  path: '/sim-orders',
  arrange: arrangeOrder,
  async act(page, t) {
    await openCancelSheet(page, t);
    await tap(page, t('simOrders.confirmCancel'));
    await getText(page, t('simOrders.statusMessages.cancelled')).waitFor();
  },
});

captureScreen('broadband', { path: '/broadband', states: QUERY_STATES });
captureScreen('broadband-suspended', {
  path: '/broadband',
  arrange: () => createBroadbandCustomer(-3),
});
captureScreen('broadband-home', { height: 1100, arrange: () => createBroadbandCustomer(3) });
captureScreen('broadband-link', { path: '/broadband', arrange: () => createSubscriber() });
captureScreen('broadband-code', {
  path: '/broadband',
  arrange: () => createSubscriber(),
  async act(page, t, { msisdn }) {
    const account = await runAction('createBroadbandAccount', {
      contactMsisdn: msisdn,
      dueInDays: 12,
    });
    await getField(page, t('broadband.accountNo')).fill(account.accountNo);
    await tap(page, t('auth.sendCode'));
    await getText(page, t('otp.sentTo')).waitFor();
  },
});
captureScreen('broadband-receipt', {
  path: '/broadband',
  arrange: () => createBroadbandCustomer(3),
  async act(page, t, { walletPin }) {
    await tapRow(page, '29,000');
    await tap(page, t('common.confirm'));
    await enterPin(page, walletPin);
    await getText(page, t('broadband.paid')).waitFor();
  },
});
