export const LINK_PREFIX = 'seinpan://';

/** The deep-link path of each screen that a QR code, the inbox or the assistant may open. */
export const SCREEN_PATHS = {
  Home: 'home',
  Packs: 'packs',
  Wallet: 'wallet',
  Rewards: 'rewards',
  Account: 'account',
  TopUp: 'voucher/:voucherPin?',
  Receipt: 'receipts/:transactionId',
  Offer: 'offers/:offerId',
  Renewals: 'renewals',
  SendMoney: 'pay',
  WalletHistory: 'wallet/history',
  Usage: 'usage',
  EmergencyCredit: 'credit',
  BalanceProtection: 'balance-protection',
  Inbox: 'inbox',
  Profile: 'profile',
  LinkedNumbers: 'linked-numbers',
  Family: 'family',
  Security: 'security',
  Broadband: 'broadband',
  GemHunt: 'gem-hunt',
  Wheel: 'wheel',
  Invite: 'invite/:referralCode?',
  Videos: 'videos',
  Music: 'music',
  Stores: 'stores',
  NumberSearch: 'numbers',
  SimOrders: 'sim-orders',
  SimOrder: 'sim-orders/:orderId',
  Assistant: 'assistant',
};

const PATH_PARAM = /\/:(\w+)\??/;

/** Builds a link to a key of SCREEN_PATHS. Params that the path does not name become its query. */
export function buildScreenLink(screenName, params = {}) {
  const pattern = SCREEN_PATHS[screenName];
  const pathParamName = pattern.match(PATH_PARAM)?.[1];
  const { [pathParamName]: pathValue, ...queryParams } = params;
  const path = pattern.replace(PATH_PARAM, pathValue ? `/${encodeURIComponent(pathValue)}` : '');
  const query = new URLSearchParams(queryParams).toString();
  return `${LINK_PREFIX}${path}${query && `?${query}`}`;
}

/** Builds the payload of the QR code that is printed on a scratch card. */
export const buildVoucherLink = (voucherPin) => buildScreenLink('TopUp', { voucherPin });
