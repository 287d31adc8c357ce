import { arcadeRoutes } from '../screens/arcade/routes';
import { assistantRoutes } from '../screens/assistant/routes';
import { broadbandRoutes } from '../screens/broadband/routes';
import { creditRoutes } from '../screens/credit/routes';
import { familyRoutes } from '../screens/family/routes';
import { gemHuntRoutes } from '../screens/gemHunt/routes';
import { inboxRoutes } from '../screens/inbox/routes';
import { mediaRoutes } from '../screens/media/routes';
import { numbersRoutes } from '../screens/numbers/routes';
import { packsRoutes } from '../screens/packs/routes';
import { paymentsRoutes } from '../screens/payments/routes';
import { profileRoutes } from '../screens/profile/routes';
import { securityRoutes } from '../screens/security/routes';
import { simOrdersRoutes } from '../screens/simOrders/routes';
import { storesRoutes } from '../screens/stores/routes';
import { topupRoutes } from '../screens/topup/routes';
import { usageRoutes } from '../screens/usage/routes';
import { vipRoutes } from '../screens/vip/routes';
import { walletRoutes } from '../screens/wallet/routes';

/** Each pushed screen by name, as a function that loads its module on first use. */
export const stackRoutes = {
  ...arcadeRoutes,
  ...assistantRoutes,
  ...broadbandRoutes,
  ...creditRoutes,
  ...familyRoutes,
  ...gemHuntRoutes,
  ...inboxRoutes,
  ...mediaRoutes,
  ...numbersRoutes,
  ...packsRoutes,
  ...paymentsRoutes,
  ...profileRoutes,
  ...securityRoutes,
  ...simOrdersRoutes,
  ...storesRoutes,
  ...topupRoutes,
  ...usageRoutes,
  ...vipRoutes,
  ...walletRoutes,
};
