import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { USER, buildHome, buildTransaction } from '../dev/fakeApi/fixtures';
import { advanceTime, press, settleApp, setUpPhone } from './support/renderApp';

const phone = setUpPhone();

const PURCHASE = 'POST /packs/purchase';
const POLL = 'GET /transactions/{id}';
const PACK = {
  id: 'weekly-3',
  name: 'Weekly 3 GB',
  type: 'data',
  dataMB: 3000,
  validityDays: 7,
  priceMMK: 3000,
};
const OFFER = { id: 'offer-1', pack: PACK, priceMMK: 2500, expiresAt: '2099-01-01T00:00:00Z' };

const reportNoTransaction = () =>
  phone.api.refuse(POLL, 404, { code: 'TRANSACTION_NOT_FOUND', message: 'No record.' });
const getConfirmButton = () => screen.getByRole('button', { name: 'Confirm' });

async function openOffer() {
  await press(/^Buy.*2,500/);
}

async function sendUnansweredPurchase() {
  phone.api.disconnect(PURCHASE);
  await openOffer();
  await press('Confirm');
}

beforeEach(async () => {
  phone.api.respond('GET /home', buildHome({ offers: [OFFER] }));
  phone.api.respond('GET /wallet', { msisdn: USER.msisdn });
  phone.api.respond(PURCHASE, ({ key }) => buildTransaction(key, { kind: 'pack', pack: PACK }));
  reportNoTransaction();
  await phone.launch();
});

test('two taps on Confirm before a render send one request', async () => {
  await openOffer();
  const confirmButton = getConfirmButton();

  fireEvent.press(confirmButton);
  fireEvent.press(confirmButton);
  await settleApp();

  expect(phone.api.listRequests(PURCHASE)).toHaveLength(1);
});

describe('a request in flight', () => {
  beforeEach(async () => {
    phone.api.delay(PURCHASE, 60_000);
    await openOffer();
    await press('Confirm');
  });

  test('is not reported as not received', () => {
    expect(screen.queryByText('Payment not received', { includeHiddenElements: true })).toBeNull();
  });

  test('is pending after its timeout while no poll is answered', async () => {
    phone.api.disconnect(POLL);

    await advanceTime(20_000);

    expect(screen.getByText(/Do not pay again/)).toBeOnTheScreen();
  });

  test('is polled for 2 minutes after its timeout', async () => {
    phone.api.disconnect(POLL);
    await advanceTime(20_000);

    await advanceTime(110_000);

    expect(screen.getByText(/Do not pay again/)).toBeOnTheScreen();
  });
});

test('a refused retry shows the reason', async () => {
  await sendUnansweredPurchase();
  phone.api.refuse(PURCHASE, 409, { code: 'INSUFFICIENT_FUNDS', message: 'Too little balance.' });
  phone.api.delay('*', 1000);

  await press('Try again');
  await press('Confirm');
  await advanceTime(1000);

  expect(screen.getByText('Too little balance.')).toBeOnTheScreen();
});

describe('a payment that repeats an unresolved one', () => {
  beforeEach(async () => {
    phone.api.disconnect(POLL);
    await sendUnansweredPurchase();
    await press('Back');
    await openOffer();
  });

  test('warns before it is confirmed', () => {
    expect(screen.getByText(/so that you do not pay twice/)).toBeOnTheScreen();
  });

  test('leads to the earlier payment', async () => {
    await press('See the earlier payment');

    expect(screen.getByText(/Do not pay again/)).toBeOnTheScreen();
  });
});

describe('a payment whose key cannot be stored', () => {
  beforeEach(async () => {
    await openOffer();
    const storeItem = AsyncStorage.setItem.getMockImplementation();
    AsyncStorage.setItem.mockRejectedValue(new Error('SQLITE_FULL'));
    await press('Confirm');
    AsyncStorage.setItem.mockImplementation(storeItem);
  });

  test('is not sent', () => {
    expect(phone.api.listRequests(PURCHASE)).toEqual([]);
  });

  test('names the full storage as the reason', () => {
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });
});

test('a 401 during a payment leads to sign-in', async () => {
  phone.api.refuse(PURCHASE, 401, { code: 'UNAUTHENTICATED', message: 'Sign in again.' });
  await openOffer();

  await press('Confirm');

  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
