import { getText, tap, tapRow } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { callApi, createSubscriber, getTestLogin, runAction } from '../support/simulator';

const VIP_PATH = '/rewards?view=vip';

const arrangeSpending = (amountMMK) => async () => {
  const subscriber = await createSubscriber();
  await runAction('addSpending', { msisdn: subscriber.msisdn, amountMMK });
  return subscriber;
};

const openClaims = (page, t) => tap(page, t('vip.myClaims'));
const openClaimableReward = (page, t) => tapRow(page, t('vip.readyToClaim'));

captureScreen('vip', { path: VIP_PATH, states: ['loading', 'error', 'offline'] });

captureScreen('vip-gold', { path: VIP_PATH, height: 1750, arrange: () => getTestLogin('heavy') });

captureScreen('vip-platinum', { path: VIP_PATH, arrange: arrangeSpending(1_000_000) });

captureScreen('vip-member', { path: VIP_PATH, arrange: () => getTestLogin('fresh') });

captureScreen('vip-reward', { path: VIP_PATH, act: openClaimableReward });

captureScreen('vip-reward-locked', {
  path: VIP_PATH,
  act: (page, t) => tapRow(page, t('vip.tierNeeded', { tier: t('vip.tiers.gold') })),
});

captureScreen('vip-reward-code', {
  path: VIP_PATH,
  arrange: arrangeSpending(30_000),
  async act(page, t) {
    await openClaimableReward(page, t);
    await tap(page, t('vip.claim'));
    await getText(page, t('vip.copyCode')).waitFor();
  },
});

captureScreen('vip-claims', {
  path: VIP_PATH,
  async arrange() {
    const subscriber = await arrangeSpending(90_000)();
    const claimReward = (rewardId) => callApi(subscriber, 'POST', '/rewards/claims', { rewardId });
    await runAction('redeemReward', { code: (await claimReward('tea-shop')).code });
    await claimReward('cinema');
    return subscriber;
  },
  act: openClaims,
});

captureScreen('vip-claims-empty', {
  path: VIP_PATH,
  arrange: () => getTestLogin('fresh'),
  act: openClaims,
});

captureScreen('invite', {
  path: '/rewards?view=invite',
  height: 1200,
  states: ['loading', 'error', 'offline'],
});

captureScreen('invite-link-refused', {
  path: '/invite/2222222',
  arrange: () => createSubscriber(),
  async act(page, t) {
    await tap(page, t('referral.useCode'));
    await page.getByRole('alert').waitFor();
  },
});

captureScreen('invite-progress', {
  path: '/invite',
  async arrange() {
    const { referralCode: code } = await callApi(await createSubscriber(), 'GET', '/me');
    const referee = await arrangeSpending(1200)();
    await callApi(referee, 'POST', '/referrals', { code });
    return referee;
  },
});
