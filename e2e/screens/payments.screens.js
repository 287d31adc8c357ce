import { getText, tap } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { createSubscriber } from '../support/simulator';
import { startCardTopUp } from '../support/topUp';

function capturePayment(name, blockedPaths, titleKey) {
  captureScreen(name, {
    arrange: () => createSubscriber({ mainMMK: 12_450 }),
    async act(page, t) {
      for (const path of blockedPaths)
        await page.route(`${API_URL}${path}`, (route) => route.abort());
      await startCardTopUp(page, t);
      await tap(page, t('common.confirm'));
      await getText(page, t(titleKey)).waitFor();
    },
  });
}

captureScreen('payment-confirmation', { act: startCardTopUp });
capturePayment('payment-receipt', [], 'topup.complete');
capturePayment('payment-pending', ['/topups', '/transactions/*'], 'payment.titles.pending');
capturePayment('payment-not-received', ['/topups'], 'payment.titles.notReceived');

captureScreen('scanner-denied', {
  path: '/voucher/0',
  async act(page, t) {
    await tap(page, t('scanner.title'));
    await getText(page, t('scanner.noCamera')).waitFor();
  },
});
