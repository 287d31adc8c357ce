import { getField, getText, tap } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { createSubscriber, runAction } from '../support/simulator';
import { startCardTopUp } from '../support/topUp';
import { confirmWithPin, createWalletUser, startTransfer } from '../support/wallet';

const FAILING_NUMBER = '09421000333';

function capturePayment(name, blockedPaths, titleKey, finish) {
  captureScreen(name, {
    arrange: () => createSubscriber({ mainMMK: 12_450 }),
    async act(page, t) {
      for (const path of blockedPaths)
        await page.route(`${API_URL}${path}`, (route) => route.abort());
      await startCardTopUp(page, t);
      await tap(page, t('common.confirm'));
      await getText(page, t(titleKey)).waitFor();
      await finish?.(page, t);
    },
  });
}

captureScreen('payment-confirmation', { act: startCardTopUp });
capturePayment('payment-receipt', [], 'topup.complete');
capturePayment('payment-pending', ['/topups', '/transactions/*'], 'payment.titles.pending');
capturePayment('payment-not-received', ['/topups'], 'payment.titles.notReceived');
capturePayment('payment-retry', ['/topups'], 'payment.titles.notReceived', (page, t) =>
  tap(page, t('common.retry')),
);

captureScreen('payment-repeated', {
  path: '/pay',
  arrange: () => createWalletUser(),
  async act(page, t, { walletPin }) {
    await page.route(`${API_URL}/wallet/transfers`, (route) => route.abort());
    await startTransfer(page, t, await createWalletUser(), '12000');
    await confirmWithPin(page, t, walletPin);
    await getText(page, t('payment.titles.notReceived')).waitFor();
    await tap(page, t('common.back'));
    await tap(page, t('common.continue'));
    await getText(page, t('payment.repeatsUnresolved')).waitFor();
  },
});

captureScreen('payment-failed', {
  async arrange() {
    await runAction('setRechargeMode', { mode: 'fail', msisdn: FAILING_NUMBER });
    return createWalletUser();
  },
  async act(page, t, { walletPin }) {
    await tap(page, t('common.topUp'));
    await getField(page, t('common.phoneNumber')).fill(FAILING_NUMBER);
    await getField(page, t('wallet.amount')).fill('3000');
    await tap(page, t('common.continue'));
    await confirmWithPin(page, t, walletPin);
    await getText(page, t('payment.titles.failed')).waitFor();
  },
});

captureScreen('scanner-denied', {
  path: '/voucher/0',
  async act(page, t) {
    await tap(page, t('scanner.title'));
    await getText(page, t('scanner.noCamera')).waitFor();
  },
});
