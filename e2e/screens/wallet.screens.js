import { enterPin, getField, getText, tap, tapRow } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { callApi, createSubscriber, getTestLogin } from '../support/simulator';
import {
  WRONG_PIN,
  confirmWithPin,
  createWalletUser,
  sendMoney,
  startTransfer,
} from '../support/wallet';

const FAMILY = { msisdn: '09650777888' };

const tapAll =
  (...keys) =>
  async (page, t) => {
    for (const key of keys) await tap(page, t(key));
  };

const openSetting = (key) => async (page, t) => {
  await tap(page, t('wallet.settings.title'));
  await tapRow(page, t(key));
};

/** Builds an `arrange` step that makes one API call as a new wallet user. */
const arrangeCall = (path, buildBody) => async () => {
  const user = await createWalletUser();
  await callApi(user, 'POST', path, buildBody?.(user));
  return user;
};

const arrangeUser = () => createWalletUser();
const arrangeFrozen = arrangeCall('/wallet/freeze');
const arrangeCashOut = arrangeCall('/wallet/cash-outs', ({ walletPin }) => ({
  amountMMK: 20_000,
  walletPin,
}));

async function arrangeLocked() {
  const user = await createWalletUser();
  const attempts = [1, 2, 3].map(() => sendMoney({ ...user, walletPin: WRONG_PIN }, FAMILY, 100));
  await Promise.allSettled(attempts);
  return user;
}

const captureWalletScreen = (name, scene) => captureScreen(name, { path: '/wallet', ...scene });

captureWalletScreen('wallet', { states: ['loading', 'error', 'offline'] });
captureWalletScreen('wallet-welcome', { arrange: () => getTestLogin('fresh') });
captureWalletScreen('wallet-empty', { arrange: () => createWalletUser({ balanceMMK: 0 }) });
captureWalletScreen('wallet-large-balance', {
  async arrange() {
    const user = await createWalletUser({ balanceMMK: 9_000_000 });
    const sender = await createWalletUser({
      balanceMMK: 1_000_000,
      name: 'Nang Hnin Wutt Yi Phyo Thandar Aung',
    });
    await sendMoney(sender, user, 1_000_000, 'Rent for January, February and March');
    return user;
  },
});
captureWalletScreen('wallet-locked', { arrange: arrangeLocked });
captureWalletScreen('wallet-hidden', {
  arrange: arrangeCashOut,
  act: tapAll('wallet.hideBalance'),
});
captureWalletScreen('wallet-settings', { act: tapAll('wallet.settings.title') });
captureWalletScreen('wallet-add-money', { act: tapAll('wallet.addMoney.title') });
captureWalletScreen('wallet-cash-out', { act: tapAll('wallet.cashOut.title') });
captureWalletScreen('wallet-cash-out-code', {
  arrange: arrangeCashOut,
  act: tapAll('wallet.cashOut.title'),
});
captureWalletScreen('wallet-freeze', { act: openSetting('wallet.freeze.title') });
captureWalletScreen('wallet-frozen', {
  arrange: arrangeFrozen,
  act: tapAll('wallet.freeze.unfreeze'),
});
captureWalletScreen('wallet-pin-change', { act: openSetting('wallet.pin.change') });
captureWalletScreen('wallet-pin-reset', { act: openSetting('wallet.pin.reset') });

captureWalletScreen('wallet-open', {
  arrange: () => getTestLogin('fresh'),
  act: tapAll('wallet.open.action'),
});

captureWalletScreen('wallet-open-pin', {
  arrange: () => createSubscriber(),
  async act(page, t) {
    await tap(page, t('wallet.open.action'));
    await getField(page, t('wallet.open.name')).fill('Su Su Hlaing');
    await getField(page, t('wallet.nrc.label')).fill('204816');
    await tap(page, t('common.continue'));
    await enterPin(page, '12345625');
  },
});

captureWalletScreen('wallet-receive', {
  async act(page, t) {
    await tapAll('wallet.actions.receive', 'wallet.receive.setAmount')(page, t);
    await getField(page, t('wallet.amount')).fill('15000');
    await tap(page, t('common.done'));
  },
});

captureScreen('wallet-history', {
  path: '/wallet/history',
  states: ['loading', 'error', 'offline'],
});
captureScreen('wallet-send', { path: '/pay?msisdn=%2B959650777888&amountMMK=10000' });
captureScreen('wallet-send-no-wallet', { path: '/pay', arrange: () => getTestLogin('fresh') });

function captureTransfer(name, arrange, finish) {
  captureScreen(name, {
    path: '/pay',
    arrange,
    async act(page, t, user) {
      await getField(page, t('wallet.send.note')).fill('Lunch');
      await startTransfer(page, t, await createWalletUser({ name: 'Su Su Hlaing' }), '12000');
      await finish(page, t, user);
    },
  });
}

captureTransfer('wallet-send-confirmation', arrangeUser, (page, t) =>
  getText(page, t('payment.confirmTitle')).waitFor(),
);
captureTransfer('wallet-send-wrong-pin', arrangeUser, async (page, t) => {
  await confirmWithPin(page, t, WRONG_PIN);
  await page.getByRole('alert').waitFor();
});
captureTransfer('wallet-send-locked', arrangeLocked, tapAll('common.confirm'));
captureTransfer('wallet-send-receipt', arrangeUser, async (page, t, user) => {
  await confirmWithPin(page, t, user.walletPin);
  await getText(page, t('wallet.receipt.sent')).waitFor();
});

captureScreen('topup', {
  states: ['offline', 'large-text'],
  async act(page, t) {
    await tap(page, t('common.topUp'));
    await page.getByRole('radio', { name: '5,000', exact: true }).click();
  },
});

captureScreen('topup-card-other-operator', {
  path: '/voucher/4821',
  async act(page, t) {
    await getField(page, t('common.phoneNumber')).fill('09421234567');
    await getText(page, 'MPT').waitFor();
  },
});
