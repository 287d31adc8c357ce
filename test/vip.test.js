import { screen } from '@testing-library/react-native';
import { buildHome } from '../dev/fakeApi/fixtures';
import { press, setUpPhone } from './support/renderApp';

const phone = setUpPhone();

const STATUS = {
  tier: 'silver',
  tierExpiresAt: '2027-03-12T17:30:00Z',
  spentMMK: 42_000,
  windowDays: 90,
  tiers: [
    { tier: 'silver', thresholdMMK: 30_000 },
    { tier: 'gold', thresholdMMK: 90_000 },
  ],
};
const TEA = { id: 'tea', partnerName: 'Tea Shop', tierRequired: 'silver', isUnlocked: true };
const CINEMA = { id: 'cinema', partnerName: 'Cinema', tierRequired: 'gold', isUnlocked: false };
const CLAIM = {
  rewardId: 'tea',
  partnerName: 'Tea Shop',
  code: '7KQ2M9XD',
  status: 'active',
  expiresAt: '2027-02-10T03:00:00Z',
};

async function openVip() {
  phone.api.respond('GET /home', buildHome({ vipTier: 'silver' }));
  phone.api.respond('GET /vip', STATUS);
  phone.api.respond('GET /rewards', { items: [TEA, CINEMA] });
  phone.api.respond('POST /rewards/claims', CLAIM);
  await phone.launch();
  await press('VIP status: Silver');
}

test('the tier card says what is missing for the next tier', async () => {
  await openVip();

  expect(screen.getByText('48,000 MMK more to Gold')).toBeOnTheScreen();
});

test('the tier card names the last day of the tier', async () => {
  await openVip();

  expect(screen.getByText('Yours until at least 12 Mar 2027')).toBeOnTheScreen();
});

test('a reward above the tier cannot be claimed', async () => {
  await openVip();

  await press(/^Cinema/);

  expect(screen.getByText(/Spend 48,000 MMK more to reach Gold/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Claim reward' })).toBeNull();
});

test('a failed claim shows its error and can be repeated', async () => {
  await openVip();
  await press(/^Tea Shop/);
  phone.api.disconnect('POST /rewards/claims');
  await press('Claim reward');
  expect(screen.getByText(/could not reach Seinpan/)).toBeOnTheScreen();
  phone.api.recover('POST /rewards/claims');

  await press('Claim reward');

  expect(screen.getByText('7KQ2-M9XD')).toBeOnTheScreen();
});

test('a claimed code shows after a restart without internet', async () => {
  await openVip();
  await press(/^Tea Shop/);
  await press('Claim reward');
  phone.api.disconnect('*');

  await phone.restart();
  await press('VIP status: Silver');
  await press(/^Tea Shop/);

  expect(screen.getByText('7KQ2-M9XD')).toBeOnTheScreen();
});
