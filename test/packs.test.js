import { screen } from '@testing-library/react-native';
import { APP_CONFIG, buildHome, buildTransaction, USER } from '../dev/fakeApi/fixtures';
import { press, setUpPhone } from './support/renderApp';

const phone = setUpPhone();

const WEEKLY_PACK = {
  id: 'weekly-3',
  name: 'Weekly 3',
  type: 'data',
  dataMB: 3000,
  validityDays: 7,
  priceMMK: 1500,
};
const TALK_PACK = {
  id: 'talk-30',
  name: 'Talk 30',
  type: 'voice',
  voiceMin: 30,
  validityDays: 3,
  priceMMK: 500,
};
const PACK_BUILDER = {
  dataMB: { max: 30_000, step: 1000 },
  voiceMin: { max: 1000, step: 30 },
  pricing: {
    perMbMMK: 0.5,
    perMinuteMMK: 20,
    stepMMK: 100,
    validityRates: [
      { validityDays: 7, percent: 100 },
      { validityDays: 15, percent: 180 },
    ],
  },
};

const getLastOrder = () => phone.api.listRequests('POST /packs/purchase').at(-1).body;
const acceptPurchases = () =>
  phone.api.respond('POST /packs/purchase', ({ key }) =>
    buildTransaction(key, { kind: 'pack', paymentSource: 'main', pack: WEEKLY_PACK }),
  );

beforeEach(() => {
  phone.api.respond('GET /packs', { items: [TALK_PACK, WEEKLY_PACK] });
  phone.api.respond('GET /app-config', { ...APP_CONFIG, packBuilder: PACK_BUILDER });
  phone.api.respond('GET /wallet', { balanceMMK: 20_000, status: 'active', attemptsLeft: 3 });
  acceptPurchases();
});

describe('the catalog', () => {
  test('filters by type', async () => {
    await phone.launch({ link: 'seinpan://packs' });

    await press('Voice', 'radio');

    expect(screen.getByText('Talk 30')).toBeOnTheScreen();
    expect(screen.queryByText('Weekly 3')).toBeNull();
  });

  test('lists the advised pack first and once', async () => {
    const advice = { dailyUsage: { dataMB: 400 }, recommendation: { pack: WEEKLY_PACK } };
    phone.api.respond('GET /packs/advice', { advice });

    await phone.launch({ link: 'seinpan://packs' });

    const names = screen.getAllByText(/^(Weekly 3|Talk 30)$/).map((text) => text.props.children);
    expect(names).toEqual(['Weekly 3', 'Talk 30']);
  });

  test('sells packs when the advice fails to load', async () => {
    phone.api.fail('GET /packs/advice');

    await phone.launch({ link: 'seinpan://packs' });

    expect(screen.getByText('Weekly 3')).toBeOnTheScreen();
  });

  test('returns to the active number after its tab is left', async () => {
    await phone.launch({ link: 'seinpan://packs?msisdn=%2B959650777888' });
    expect(screen.getByText('For 09 650 777 888')).toBeOnTheScreen();

    await press('Home', 'tab');
    await press('Packs', 'tab');

    expect(screen.getByText('For 09 650 123 456')).toBeOnTheScreen();
  });
});

describe('the builder', () => {
  test("replaces its preview with the server's quote", async () => {
    phone.api.respond('POST /packs/quote', ({ body }) => ({ ...body, priceMMK: 1700 }));
    await phone.launch({ link: 'seinpan://packs?tab=builder' });

    await press('Buy this pack');
    await press('Confirm');

    expect(getLastOrder().expectedPriceMMK).toBe(1700);
  });

  test('shows its preview while the quote is unavailable', async () => {
    phone.api.disconnect('POST /packs/quote');

    await phone.launch({ link: 'seinpan://packs?tab=builder' });

    expect(screen.getByLabelText('1,600 MMK')).toBeOnTheScreen();
  });

  test('cannot buy an empty pack', async () => {
    await phone.launch({ link: 'seinpan://packs?tab=builder' });

    await press('Decrease Data');
    await press('Decrease Data');
    await press('Decrease Minutes');

    expect(screen.getByRole('button', { name: 'Buy this pack' })).toBeDisabled();
  });
});

describe('the confirmation', () => {
  test('turns auto-renewal off when the wallet is chosen', async () => {
    await phone.launch({ link: 'seinpan://packs' });
    await press(/^Weekly 3/);
    await press(/Renew automatically/, 'switch');

    await press(/Wallet/, 'radio');
    await press(/Main balance/, 'radio');
    await press('Confirm');

    expect(getLastOrder()).toMatchObject({ msisdn: USER.msisdn, autoRenew: false });
  });

  test('offers no auto-renewal for a linked number', async () => {
    await phone.launch({ link: 'seinpan://packs?msisdn=%2B959650777888' });

    await press(/^Weekly 3/);

    expect(screen.getByText('Check and confirm')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test("keeps the server's new price when an option changes", async () => {
    const refusal = { code: 'PRICE_CHANGED', message: 'The price changed.', priceMMK: 1600 };
    phone.api.refuse('POST /packs/purchase', 409, refusal);
    await phone.launch({ link: 'seinpan://packs' });
    await press(/^Weekly 3/);
    await press('Confirm');
    acceptPurchases();

    await press(/Renew automatically/, 'switch');
    await press('Confirm');

    expect(getLastOrder()).toMatchObject({ expectedPriceMMK: 1600, autoRenew: true });
  });
});

test('Home hides a cached offer that has ended', async () => {
  const expiresAt = new Date(Date.now() - 1).toISOString();
  const offers = [{ id: 'offer-1', priceMMK: 1200, expiresAt, pack: WEEKLY_PACK }];
  phone.api.respond('GET /home', buildHome({ offers }));

  await phone.launch();

  expect(screen.getByText('No offers right now')).toBeOnTheScreen();
});

test('a renewal stays listed when stopping it fails', async () => {
  const renewal = { id: 'renewal-1', pack: WEEKLY_PACK, renewsAt: '2027-01-18T03:00:00Z' };
  phone.api.respond('GET /renewals', { items: [renewal] });
  phone.api.fail('DELETE /renewals/{id}');
  await phone.launch({ link: 'seinpan://renewals' });

  await press('Stop renewing Weekly 3');
  await press('Stop renewing');

  expect(screen.getByText(/Seinpan is having trouble/)).toBeOnTheScreen();
  expect(screen.getByText('Renews every 7 days')).toBeOnTheScreen();
});
