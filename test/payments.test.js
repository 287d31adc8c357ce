import { screen } from '@testing-library/react-native';
import { buildTransaction } from '../dev/fakeApi/fixtures';
import { advanceTime, press, readStorage, setUpPhone, typeText } from './support/renderApp';

const phone = setUpPhone();

const VOUCHER_PIN = '1234567890123456';
const TOPUP = 'POST /topups';
const POLL = 'GET /transactions/{id}';
const CANCEL = 'POST /transactions/{id}/cancel';

const reportNoTransaction = () =>
  phone.api.refuse(POLL, 404, { code: 'TRANSACTION_NOT_FOUND', message: 'No record.' });
const listTopUpKeys = () => phone.api.listRequests(TOPUP).map(({ key }) => key);

async function sendTopUp() {
  await phone.launch({ link: `seinpan://voucher/${VOUCHER_PIN}` });
  await press('Continue');
  await press('Confirm');
}

async function sendLostTopUp() {
  phone.api.disconnect(TOPUP);
  reportNoTransaction();
  await sendTopUp();
}

async function retryTopUp() {
  await press('Try again');
  await typeText('Card PIN', VOUCHER_PIN);
  await press('Confirm');
}

test('an answered payment shows its receipt', async () => {
  await sendTopUp();

  expect(screen.getByText('7KQ4M-2XDAB')).toBeOnTheScreen();
});

test("a refusal shows the server's message and a retry", async () => {
  phone.api.refuse(TOPUP, 409, {
    code: 'VOUCHER_USED',
    message: 'This card has already been used.',
  });

  await sendTopUp();

  expect(screen.getByText('This card has already been used.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

describe('a payment without an answer', () => {
  beforeEach(() => phone.api.disconnect(POLL));

  test('has its key on disk while the request is in flight', async () => {
    phone.api.delay(TOPUP, 60_000);

    await sendTopUp();

    expect(await readStorage()).toContain(listTopUpKeys()[0]);
  });

  test('leaves no card PIN on disk', async () => {
    phone.api.disconnect(TOPUP);

    await sendTopUp();

    expect(await readStorage()).not.toContain(VOUCHER_PIN);
  });

  test('is pending after 20 seconds', async () => {
    phone.api.delay(TOPUP, 60_000);
    await sendTopUp();

    await advanceTime(20_000);

    expect(screen.getByText('Payment pending')).toBeOnTheScreen();
  });

  test('is pending after a 5xx', async () => {
    phone.api.fail(TOPUP, 502);

    await sendTopUp();

    expect(screen.getByText('Payment pending')).toBeOnTheScreen();
  });

  test('shows its receipt once a poll finds it', async () => {
    phone.api.disconnect(TOPUP);
    await sendTopUp();
    phone.api.recover(POLL);

    await advanceTime(4000);

    expect(screen.getByText('Top-up complete')).toBeOnTheScreen();
  });

  test('is not polled after 2 minutes', async () => {
    phone.api.disconnect(TOPUP);
    await sendTopUp();
    await advanceTime(121_000);
    const pollCount = phone.api.listRequests(POLL).length;

    await advanceTime(60_000);

    expect(phone.api.listRequests(POLL)).toHaveLength(pollCount);
  });

  test('has a card on Home after a restart', async () => {
    phone.api.disconnect(TOPUP);
    await sendTopUp();

    await phone.restart();

    expect(screen.getByRole('button', { name: /Payment pending/ })).toBeOnTheScreen();
  });
});

describe('a payment that never arrived', () => {
  test('is not sent again without a tap', async () => {
    await sendLostTopUp();
    phone.api.recover(TOPUP);

    await phone.restart();
    await advanceTime(300_000);

    expect(listTopUpKeys()).toHaveLength(1);
  });

  test('is retried under the same key', async () => {
    await sendLostTopUp();
    phone.api.recover(TOPUP);
    const [key] = listTopUpKeys();

    await retryTopUp();

    expect(listTopUpKeys()).toEqual([key, key]);
  });

  test('leaves Home once it is cancelled', async () => {
    await sendLostTopUp();
    phone.api.respond(CANCEL, { isCancelled: true });

    await press('Cancel payment');
    await phone.restart();

    expect(screen.queryByText('Payment not received')).toBeNull();
  });

  test('shows its receipt if it arrives before the cancellation', async () => {
    await sendLostTopUp();
    phone.api.respond(CANCEL, ({ params }) => ({
      isCancelled: false,
      transaction: buildTransaction(params.id),
    }));

    await press('Cancel payment');

    expect(screen.getByText('Top-up complete')).toBeOnTheScreen();
  });
});

test('a failed payment is retried under a new key', async () => {
  phone.api.respond(TOPUP, ({ key }) => buildTransaction(key, { status: 'failed' }));
  await sendTopUp();

  await retryTopUp();

  expect(new Set(listTopUpKeys()).size).toBe(2);
});
