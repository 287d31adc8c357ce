import { i18n } from '../../src/i18n';
import { tap } from './app';
import { runAction } from './simulator';

/** Opens the link of a new 5,000 MMK scratch card and goes on to its confirmation. */
export async function startCardTopUp(page, t = i18n.t) {
  const { voucherPin } = await runAction('issueVoucher', { valueMMK: 5000 });
  await page.goto(`/voucher/${voucherPin}`);
  await tap(page, t('common.continue'));
  return voucherPin;
}
