import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../src/contract/myanmar-time.js';
import { maskName } from '../../src/modules/transfers/mask-name.js';
import { countOutcomes, runConcurrently } from '../support/concurrency.js';
import { useTestServer } from '../support/test-server.js';
import { createWalletUser } from '../support/wallets.js';

const server = useTestServer();

let sender;
let recipient;

const previewTransfer = ({ msisdn }, amountMMK = 1000) =>
  sender.post('/wallet/transfer-previews', { toMsisdn: msisdn, amountMMK });

beforeEach(async () => {
  sender = await createWalletUser(server, { balanceMMK: 2_000_000 });
  recipient = await createWalletUser(server, { balanceMMK: 0, name: 'Thiri Aung' });
});

describe('a transfer', () => {
  test('moves the amount between the wallets', async () => {
    const response = await sender.sendMoney(recipient, 7000);

    expect(response.body).toMatchObject({ status: 'success', walletBalanceMMK: 1_993_000 });
    expect(await recipient.getWalletBalance()).toBe(7000);
  });

  test('pays once for 10 concurrent requests with one key', async () => {
    const key = randomUUID();
    const order = { toMsisdn: recipient.msisdn, amountMMK: 7000 };

    await runConcurrently(10, () =>
      sender.payFromWallet('/wallet/transfers', order, key).expect(200),
    );

    expect(await recipient.getWalletBalance()).toBe(7000);
  });

  test('sends the recipient an SMS', async () => {
    await sender.sendMoney(recipient, 7000);

    await server.runQueuedJobs();

    const [sms] = server.outbox.listMessagesTo(recipient.msisdn);
    expect(sms.text).toMatch(/^You received 7,000 MMK from 09 651/);
  });

  test("appears in the recipient's inbox, with a link to its receipt", async () => {
    const { id } = (await sender.sendMoney(recipient, 7000)).body;

    const { items } = (await recipient.get('/inbox')).body;

    expect(items).toMatchObject([{ type: 'moneyReceived', link: `seinpan://receipts/${id}` }]);
  });

  test('above the balance is refused and uses none of the daily limit', async () => {
    const response = await recipient.sendMoney(sender, 1);

    expect(response.body.code).toBe('INSUFFICIENT_FUNDS');
    expect((await recipient.getWallet()).remainingDailyLimitMMK).toBe(1_000_000);
  });

  test('to oneself is refused', async () => {
    expect((await sender.sendMoney(sender, 1000)).body.code).toBe('TRANSFER_TO_SELF');
  });

  test('to a number without a wallet is refused', async () => {
    const response = await sender.sendMoney(await server.createSubscriber(), 1000);

    expect(response.body.code).toBe('RECIPIENT_WALLET_NOT_FOUND');
  });
});

describe('the daily limit', () => {
  test('holds against concurrent transfers', async () => {
    const responses = await runConcurrently(20, () => sender.sendMoney(recipient, 90_000));

    expect(countOutcomes(responses)).toEqual({ OK: 11, WALLET_DAILY_LIMIT: 9 });
    expect(await recipient.getWalletBalance()).toBe(990_000);
  });

  test.each([
    ['2027-01-11T17:29:59.999Z', 422],
    ['2027-01-11T17:30:00.000Z', 200],
  ])('once used up, answers a transfer at %s with HTTP %i', async (time, expectedStatus) => {
    await sender.sendMoney(recipient, 1_000_000).expect(200);
    server.clock.set(time);

    const response = await sender.sendMoney(recipient, 1);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('a transfer preview', () => {
  test("has the recipient's masked name and not the full one", async () => {
    const response = await previewTransfer(recipient);

    expect(response.body).toEqual({
      msisdn: recipient.msisdn,
      maskedName: 'Thiri A••',
      isDuplicate: false,
    });
  });

  test.each([
    { amountMMK: 7000, minuteCount: 4, isDuplicate: true },
    { amountMMK: 7000, minuteCount: 5, isDuplicate: false },
    { amountMMK: 7001, minuteCount: 0, isDuplicate: false },
  ])(
    'of $amountMMK, $minuteCount minutes after sending 7000, has isDuplicate $isDuplicate',
    async ({ amountMMK, minuteCount, isDuplicate }) => {
      await sender.sendMoney(recipient, 7000);
      server.clock.advance(minuteCount * MINUTE_MS);

      const response = await previewTransfer(recipient, amountMMK);

      expect(response.body.isDuplicate).toBe(isDuplicate);
    },
  );

  test('is refused after 20 look-ups in a day, including those that found nobody', async () => {
    await runConcurrently(20, () => previewTransfer({ msisdn: '09650999999' }).expect(404));

    expect((await previewTransfer(recipient)).body.code).toBe('RECIPIENT_LOOKUP_LIMIT');
  });

  test('of a recent recipient needs no look-up', async () => {
    await sender.sendMoney(recipient, 7000);
    await runConcurrently(20, () => previewTransfer({ msisdn: '09650999999' }));

    expect((await previewTransfer(recipient)).status).toBe(200);
  });
});

test('recent recipients are listed once each, the latest first', async () => {
  const other = await createWalletUser(server);
  for (const user of [recipient, recipient, other]) await sender.sendMoney(user, 100);

  const { items } = (await sender.get('/wallet/recipients')).body;

  expect(items.map(({ msisdn }) => msisdn)).toEqual([other.msisdn, recipient.msisdn]);
});

test.each([
  ['Min Thant Kyaw', 'Min Thant K••'],
  ['Thiri', 'Thi••'],
  ['မောင် သန့်ဇင်', 'မောင် သ••'],
  ['ဒေါ်ခင်မြ', 'ဒေါ်ခင်••'],
  ['သန္တာဝင်း', 'သန္တာ••'],
])('%s is masked as %s', (name, expectedName) => {
  expect(maskName(name)).toBe(expectedName);
});
