import { getText, tap, tapRow } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { callApi, createSubscriber, getTestLogin, runAction } from '../support/simulator';

const getFreshLogin = () => getTestLogin('fresh');

async function createChargedSubscriber() {
  const subscriber = await createSubscriber({ mainMMK: 5000, packIds: ['daily-500'] });
  await runAction('reportUsage', { msisdn: subscriber.msisdn, dataMB: 620, voiceMin: 4, sms: 2 });
  return subscriber;
}

async function createBorrower() {
  const subscriber = await createSubscriber();
  await callApi(subscriber, 'POST', '/loans', { amountMMK: 1000 });
  return subscriber;
}

/** Creates two read entries and two unread ones. */
async function createSubscriberWithEntries() {
  const subscriber = await createSubscriber({ mainMMK: 1500, packIds: ['weekly-3'] });
  const { msisdn } = subscriber;
  await runAction('signInDevice', { msisdn, deviceName: 'Redmi 9A' });
  await runAction('reportUsage', { msisdn, dataMB: 2800 });
  await callApi(subscriber, 'POST', '/inbox/read', { lastEntryId: Number.MAX_SAFE_INTEGER });
  await runAction('createWallet', { msisdn, balanceMMK: 50_000 });
  await runAction('reportUsage', { msisdn, dataMB: 200 });
  return subscriber;
}

/** Makes the seeded linked number the active one, as a choice in the switcher does. */
async function activateLinkedNumber(page) {
  const { msisdn } = await getTestLogin('family');
  await page.evaluate((activeMsisdn) => {
    const account = JSON.parse(localStorage['seinpan.account']);
    account.state.activeMsisdn = activeMsisdn;
    localStorage['seinpan.account'] = JSON.stringify(account);
  }, msisdn);
  await page.reload();
  await page.getByRole('button').first().waitFor();
}

captureScreen('usage', { path: '/usage', states: ['loading', 'error', 'offline'] });

captureScreen('usage-spend', {
  path: '/usage',
  async act(page, t) {
    await tap(page, t('usage.spend'));
    await page.getByRole('radio', { name: t('usage.filters.charges') }).click();
    await page.getByRole('slider').click({ position: { x: 135, y: 80 } });
  },
});

captureScreen('usage-empty', { path: '/usage', arrange: getFreshLogin });

captureScreen('usage-linked', { path: '/usage', act: activateLinkedNumber });

captureScreen('usage-charge-receipt', {
  path: '/usage',
  arrange: createChargedSubscriber,
  act: (page, t) => tapRow(page, t('usage.charges.mixed')),
});

captureScreen('protection', {
  path: '/balance-protection',
  states: ['loading', 'error', 'offline'],
});

captureScreen('protection-on', {
  path: '/balance-protection',
  arrange: () => createSubscriber(),
  async act(page, t) {
    await page.getByRole('switch').click();
    await getText(page, t('usage.protection.onTitle')).waitFor();
  },
});

captureScreen('protection-linked', { path: '/balance-protection', act: activateLinkedNumber });

captureScreen('credit', { path: '/credit', states: ['loading', 'error', 'offline'] });

captureScreen('credit-confirmation', {
  path: '/credit',
  act: (page) => page.getByRole('button', { name: /500/ }).last().click(),
});

captureScreen('credit-receipt', {
  path: '/credit',
  arrange: () => createSubscriber(),
  async act(page, t) {
    await page.getByRole('button', { name: /500/ }).last().click();
    await tap(page, t('credit.accept'));
    await getText(page, t('credit.added')).waitFor();
  },
});

captureScreen('credit-outstanding', { path: '/credit', arrange: createBorrower });

captureScreen('credit-too-new', {
  path: '/credit',
  arrange: () => createSubscriber({ activeDays: 34 }),
});

captureScreen('credit-linked', { path: '/credit', act: activateLinkedNumber });

captureScreen('credit-home-card', { arrange: createBorrower });

captureScreen('inbox', {
  path: '/inbox',
  arrange: createSubscriberWithEntries,
  states: ['loading', 'error', 'offline'],
});

captureScreen('inbox-empty', { path: '/inbox', arrange: () => createSubscriber() });
