import { DAILY_LIMIT_MMK } from './daily-limit.service.js';
import { NRC_DIGIT_COUNT } from './nrc.service.js';
import { closeWallet, terminateWallet } from './wallet-closure.service.js';
import { MAX_WRONG_PINS } from './wallet-pin.service.js';
import { blockWalletDebits } from './wallet-security.service.js';
import { MAX_NAME_LENGTH, walletConfigDto } from './wallet.dto.js';
import { walletRoutes } from './wallet.routes.js';
import { DEBIT_BLOCK_HOURS } from './wallet.service.js';

const walletConfig = {
  dailyLimitMMK: DAILY_LIMIT_MMK,
  maxWrongPins: MAX_WRONG_PINS,
  nrcDigitCount: NRC_DIGIT_COUNT,
  maxNameLength: MAX_NAME_LENGTH,
  debitBlockHours: DEBIT_BLOCK_HOURS,
};

export default {
  routes: walletRoutes,
  listeners: {
    'subscription.simSwapped': (context, { subscription }) =>
      blockWalletDebits(context, subscription.id),
    'subscription.terminated': (context, { subscription }) =>
      terminateWallet(context, subscription.id),
    'user.deleting': (context, { actor }) => closeWallet(context, actor.subscriptionId),
  },
  appConfigSections: { wallet: { schema: walletConfigDto, load: () => walletConfig } },
};
