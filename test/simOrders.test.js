import { screen } from '@testing-library/react-native';
import { APP_CONFIG } from '../dev/fakeApi/fixtures';
import { advanceTime, press, setUpPhone, typeText } from './support/renderApp';

const phone = setUpPhone();

const MSISDN = '+959658108888';

beforeEach(() => {
  const simOrders = { priceMMK: 1500, maxStreetLength: 200 };
  phone.api.respond('GET /app-config', { ...APP_CONFIG, simOrders });
  phone.api.respond('GET /delivery-areas', {
    items: [
      { code: 'SHN', name: 'Shan', townships: [{ code: 'SHN-1', name: 'Kalaw' }] },
      { code: 'YGN', name: 'Yangon', townships: [{ code: 'YGN-1', name: 'Bahan' }] },
    ],
  });
});

async function openOrderForm() {
  await phone.launch({ link: 'seinpan://sim-orders' });
  await press('Order a SIM');
}

function respondWithHold(leftMs) {
  const expiresAt = new Date(Date.now() + leftMs).toISOString();
  phone.api.respond('GET /number-holds', { items: [{ msisdn: MSISDN, expiresAt }] });
}

test('a number that someone else took first says so', async () => {
  phone.api.respond('GET /numbers', { items: [{ msisdn: MSISDN }] });
  phone.api.refuse('POST /number-holds', 409, { code: 'NUMBER_UNAVAILABLE', message: 'Taken.' });
  await phone.launch({ link: 'seinpan://numbers' });
  await press(/108\s888/);

  await press('Hold this number');

  expect(screen.getByText('Taken.')).toBeOnTheScreen();
});

test('a hold leaves the screen after it expires', async () => {
  respondWithHold(30_000);
  await phone.launch({ link: 'seinpan://numbers' });
  expect(screen.getByText(/0:\d\d left to order/)).toBeOnTheScreen();

  await advanceTime(100_000);

  expect(screen.queryByText('Held for you')).toBeNull();
});

test('a new order starts with the held number', async () => {
  respondWithHold(30_000);

  await openOrderForm();

  expect(screen.getByRole('radio', { name: /108\s888/ })).toBeChecked();
});

test('a chosen number stays chosen after its hold ends', async () => {
  respondWithHold(30_000);
  await openOrderForm();

  await advanceTime(100_000);

  expect(screen.getByRole('radio', { name: /No longer held for you/ })).toBeChecked();
});

test('an incomplete address shows its errors instead of the confirmation', async () => {
  await openOrderForm();

  await press(/^Continue/);

  expect(screen.getByText('Choose a region or state.')).toBeOnTheScreen();
  expect(screen.queryByText('Place order')).toBeNull();
});

test('another region clears the township', async () => {
  await openOrderForm();
  await press('Region or state: Choose');
  await press(/Yangon/);
  await press('Township: Choose');
  await press(/Bahan/);

  await press('Region or state: Yangon');
  await press(/Shan/);

  expect(screen.getByRole('button', { name: 'Township: Choose' })).toBeOnTheScreen();
});

test('going back with a typed address asks first', async () => {
  await openOrderForm();
  await typeText('Street address', '12 Inya Road');

  await press('Back');

  expect(screen.getByText('Leave this order?')).toBeOnTheScreen();
});

test('confirming that question leaves the form', async () => {
  await openOrderForm();
  await typeText('Street address', '12 Inya Road');
  await press('Back');

  await press('Discard');

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});
