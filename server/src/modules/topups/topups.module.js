import { VOUCHER_PIN_DIGIT_COUNT } from '../../contract/digit-counts.js';
import { TOPUP_RANGE_MMK } from '../vouchers/vouchers.dto.js';
import { topupConfigDto } from './topups.dto.js';
import { topupRoutes } from './topups.routes.js';

const topupConfig = {
  minMMK: TOPUP_RANGE_MMK.min,
  maxMMK: TOPUP_RANGE_MMK.max,
  voucherPinDigitCount: VOUCHER_PIN_DIGIT_COUNT,
};

export default {
  routes: topupRoutes,
  appConfigSections: { topup: { schema: topupConfigDto, load: () => topupConfig } },
};
