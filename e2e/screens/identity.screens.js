import { getField, tap, tapRow } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { createLinkedSubscriber, signInDevice } from '../support/identity';
import { callApi, createSubscriber, getLastCode, runAction } from '../support/simulator';

const ALL_STATES = ['loading', 'error', 'offline'];
const LONG_NICKNAME = 'Daw Khin Thandar Aye Myat Phyu';
const LONG_BURMESE_NICKNAME = 'ဒေါ်ခင်သန္တာအေးမြတ်ဖြူ ရန်ကုန်';

const arrangeSubscriber = () => createSubscriber({ name: 'Thiri' });
const openSwitcher = (page, t) =>
  page.getByRole('button', { name: t('family.switchNumber') }).click();

async function arrangeFamily() {
  const owner = await createSubscriber({
    name: 'Thiri',
    mainMMK: 24_000,
    packIds: ['combo-month'],
  });
  await runAction('createWallet', { msisdn: owner.msisdn, balanceMMK: 50_000 });
  await createLinkedSubscriber(owner, 'အမေ', { mainMMK: 1000, packIds: ['talk-30'] });
  await createLinkedSubscriber(owner, LONG_NICKNAME, { mainMMK: 5000, packIds: ['daily-1'] });
  const manager = await createSubscriber();
  await runAction('linkNumber', {
    ownerMsisdn: manager.msisdn,
    msisdn: owner.msisdn,
    nickname: 'Thiri',
  });
  return owner;
}

/** Links the maximum of numbers, with balances from zero to the largest. */
async function arrangeFullFamily() {
  const owner = await createSubscriber({ name: LONG_NICKNAME, mainMMK: 10_000_000 });
  for (const nickname of [LONG_BURMESE_NICKNAME, LONG_NICKNAME, 'အဖေ', 'Ko Ko', '2']) {
    await createLinkedSubscriber(owner, nickname, { mainMMK: 0 });
  }
  return owner;
}

async function arrangeFullProfile() {
  const subscriber = await createSubscriber({ name: 'Thiri Nandar Win' });
  const email = 'thiri.nandar.win@example.com';
  await callApi(subscriber, 'POST', '/me/email/code', { email });
  await callApi(subscriber, 'PUT', '/me/email', { email, code: await getLastCode(email) });
  const target = { msisdn: '+959791230456', purpose: 'altNumber' };
  await callApi(subscriber, 'POST', '/auth/otp/request', target);
  await callApi(subscriber, 'POST', '/auth/otp/verify', {
    ...target,
    code: await getLastCode(target.msisdn),
  });
  return subscriber;
}

async function arrangeDevices() {
  const subscriber = await arrangeSubscriber();
  await runAction('createWallet', { msisdn: subscriber.msisdn, balanceMMK: 5000 });
  await signInDevice(subscriber, 'Redmi 9A');
  await signInDevice(subscriber, '');
  return subscriber;
}

async function submitLinkForm(page, t, msisdn) {
  await tap(page, t('family.addLink'));
  await getField(page, t('common.phoneNumber')).fill(msisdn);
  await page.getByRole('radio', { name: t('family.suggestions.mother') }).click();
  await tap(page, t('auth.sendCode'));
}

const family = { arrange: arrangeFamily, path: '/family' };
const links = { arrange: arrangeFamily, path: '/linked-numbers' };
const noLinks = { arrange: arrangeSubscriber, path: '/linked-numbers' };
const profile = { arrange: arrangeFullProfile, path: '/profile' };
const emptyProfile = { arrange: () => createSubscriber(), path: '/profile' };
const security = { arrange: arrangeDevices, path: '/security' };

captureScreen('switcher', { arrange: arrangeFamily, act: openSwitcher });

captureScreen('switcher-full', { arrange: arrangeFullFamily, act: openSwitcher, height: 640 });

captureScreen('switcher-linked-home', {
  arrange: arrangeFamily,
  async act(page, t) {
    await openSwitcher(page, t);
    await page.getByRole('radio', { name: 'အမေ' }).click();
  },
});

captureScreen('family', { ...family, height: 1100, states: ALL_STATES });
captureScreen('family-full', { ...family, arrange: arrangeFullFamily, height: 2100 });
captureScreen('family-empty', { ...family, arrange: arrangeSubscriber });

captureScreen('linked-numbers', { ...links, states: ALL_STATES });
captureScreen('linked-numbers-full', { ...links, arrange: arrangeFullFamily });
captureScreen('linked-numbers-empty', noLinks);
captureScreen('linked-number', { ...links, act: (page) => tapRow(page, LONG_NICKNAME) });

captureScreen('linked-number-remove', {
  ...links,
  async act(page, t) {
    await tapRow(page, 'အမေ');
    await tap(page, t('family.removeLink'));
  },
});

captureScreen('add-link-refused', {
  ...noLinks,
  async act(page, t) {
    await submitLinkForm(page, t, '09 791 230 456');
    await page.getByRole('alert').waitFor();
  },
});

captureScreen('add-link-code', {
  ...noLinks,
  async act(page, t) {
    await submitLinkForm(page, t, (await createSubscriber()).msisdn);
    await getField(page, t('otp.code')).waitFor();
  },
});

captureScreen('profile', { ...profile, states: ALL_STATES });
captureScreen('profile-empty', emptyProfile);
captureScreen('profile-name', { ...profile, act: (page, t) => tapRow(page, t('profile.name')) });
captureScreen('profile-name-discard', {
  ...emptyProfile,
  async act(page, t) {
    await tapRow(page, t('profile.addName'));
    await getField(page, t('profile.name')).fill('Su Su');
    await tap(page, t('common.close'));
  },
});
captureScreen('profile-email', { ...profile, act: (page, t) => tapRow(page, t('profile.email')) });
captureScreen('profile-alt-number', {
  ...emptyProfile,
  act: (page, t) => tapRow(page, t('profile.addAltNumber')),
});

captureScreen('delete-account-refused', {
  ...profile,
  arrange: arrangeDevices,
  async act(page, t) {
    await tapRow(page, t('profile.deleteAccount'));
    await tap(page, t('profile.sendDeletionCode'));
    await page.getByRole('alert').waitFor();
  },
});

captureScreen('security', { ...security, height: 1100, states: ALL_STATES });
captureScreen('security-one-device', { ...security, arrange: arrangeSubscriber });
captureScreen('security-sign-out', {
  ...security,
  act: (page, t) => tap(page, t('security.signOutOthers')),
});
