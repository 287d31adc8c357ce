import { linkNumber } from '../dev/factories/links.js';
import { borrowCredit, buildUsageRecord, reportUsage } from '../dev/factories/usage.js';
import { addDays } from '../src/contract/myanmar-time.js';
import { terminateSubscription } from '../src/modules/subscriptions/subscriptions.service.js';
import { reverseTransaction } from '../src/modules/support/reversals.service.js';
import { ingestUsageRecords } from '../src/modules/usage/usage-records.service.js';
import { buildPackOrder, createVoucherOrder } from './support/orders.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const getHistory = async (client, query) => (await client.get('/transactions', query)).body;
const listKinds = ({ items }) => items.map((item) => item.kind);

function chargeMessages({ msisdn }, chargeCount) {
  const records = Array.from({ length: chargeCount }, () =>
    buildUsageRecord(server.context, msisdn, { sms: 1 }),
  );
  return ingestUsageRecords(server.context, records);
}

test('a charge has a row with the units that it paid for', async () => {
  const subscriber = await server.createSubscriber({ mainMMK: 1000 });
  await subscriber.pay('/packs/purchase', buildPackOrder('daily-500'));

  await reportUsage(server.context, subscriber, { dataMB: 520, voiceMin: 2 });

  expect((await getHistory(subscriber)).items[0]).toMatchObject({
    kind: 'usage',
    mainChangeMMK: -150,
    mainBalanceMMK: 550,
    usage: { dataMB: 20, voiceMin: 2, sms: 0 },
  });
});

test('usage that a pack covers has no row', async () => {
  const subscriber = await server.createSubscriber({ mainMMK: 1000 });
  await subscriber.pay('/packs/purchase', buildPackOrder('daily-500'));

  await reportUsage(server.context, subscriber, { dataMB: 500 });

  expect(listKinds(await getHistory(subscriber))).toEqual(['pack', 'topup']);
});

test('kinds filters the rows', async () => {
  const subscriber = await server.createSubscriber({ mainMMK: 1000 });
  await chargeMessages(subscriber, 1);
  await borrowCredit(server.context, subscriber, 500);

  const history = await getHistory(subscriber, { kinds: 'topup,loan' });

  expect(listKinds(history)).toEqual(['loan', 'topup']);
});

test('an unknown kind is refused', async () => {
  const subscriber = await server.createSubscriber();

  expect((await subscriber.get('/transactions', { kinds: 'gift' })).status).toBe(400);
});

test('a row that arrives between two pages neither repeats nor hides a row', async () => {
  const subscriber = await server.createSubscriber({ mainMMK: 1000 });
  await chargeMessages(subscriber, 40);
  const firstPage = await getHistory(subscriber);
  await chargeMessages(subscriber, 1);

  const lastPage = await getHistory(subscriber, { cursor: firstPage.nextCursor });

  const balances = [...firstPage.items, ...lastPage.items].map((item) => item.mainBalanceMMK);
  expect(balances).toEqual(Array.from({ length: 41 }, (_, index) => 400 + 15 * index));
  expect(lastPage.nextCursor).toBeUndefined();
});

test("a top-up for another number is in the payer's history without that balance", async () => {
  const payer = await server.createSubscriber();
  const { msisdn } = await server.createSubscriber();

  await payer.pay('/topups', await createVoucherOrder(server, 1000, { msisdn }));

  const [item] = (await getHistory(payer)).items;
  expect(item).toMatchObject({ kind: 'topup', msisdn });
  expect(item).not.toHaveProperty('mainBalanceMMK');
});

test("a linked owner sees the number's history without its loans", async () => {
  const owner = await server.createSubscriber();
  const holder = await server.createSubscriber();
  await linkNumber(server.context, owner, holder, 'Mother');
  await borrowCredit(server.context, holder, 500);
  await holder.pay('/topups', await createVoucherOrder(server, 1000));

  const history = await getHistory(owner, { msisdn: holder.msisdn });

  expect(listKinds(history)).toEqual(['topup']);
  expect(history.items[0]).not.toHaveProperty('loanRepayment');
});

test.each(['/transactions', '/usage', '/balance-protection'])(
  '%s of a number that is not linked is refused',
  async (path) => {
    const subscriber = await server.createSubscriber();
    const { msisdn } = await server.createSubscriber();

    expect((await subscriber.get(path, { msisdn })).status).toBe(403);
  },
);

test('a number without usage has 30 days of zeros that end today', async () => {
  const subscriber = await server.createSubscriber();

  const { items } = (await subscriber.get('/usage')).body;

  const zeros = { dataMB: 0, voiceMin: 0, sms: 0, chargedMMK: 0, packsMMK: 0 };
  expect(items).toHaveLength(30);
  expect(items[0]).toEqual({ date: '2026-12-13', ...zeros });
  expect(items.at(-1)).toEqual({ date: '2027-01-11', ...zeros });
});

test("a day sums its batches and the main balance's packs", async () => {
  const subscriber = await server.createSubscriber({ mainMMK: 1000 });
  await subscriber.pay('/packs/purchase', buildPackOrder('daily-500'));
  await reportUsage(server.context, subscriber, { dataMB: 400 });
  await reportUsage(server.context, subscriber, { dataMB: 110 });

  const { items } = (await subscriber.get('/usage')).body;

  expect(items.at(-1)).toMatchObject({ dataMB: 510, chargedMMK: 50, packsMMK: 300 });
});

test("a reversed pack is not in its day's spend", async () => {
  const subscriber = await server.createSubscriber({ mainMMK: 2000 });
  await subscriber.pay('/packs/purchase', buildPackOrder('daily-500'));
  const { body: receipt } = await subscriber.pay('/packs/purchase', buildPackOrder('weekly-3'));

  await reverseTransaction(server.context, receipt.id);

  expect((await subscriber.get('/usage')).body.items.at(-1).packsMMK).toBe(300);
});

test('a reversed charge is not in the spend of the day on which its usage occurred', async () => {
  const subscriber = await server.createSubscriber({ mainMMK: 1000 });
  const occurredAt = addDays(server.clock.now(), -1);
  await reportUsage(server.context, subscriber, { dataMB: 10, occurredAt });
  const [charge] = (await getHistory(subscriber)).items;

  await reverseTransaction(server.context, charge.id);

  expect((await subscriber.get('/usage')).body.items.slice(-2)).toMatchObject([
    { dataMB: 10, chargedMMK: 0 },
    { dataMB: 0, chargedMMK: 0 },
  ]);
});

describe("a number's next holder", () => {
  let formerCharge;
  let nextHolder;

  beforeEach(async () => {
    const formerHolder = await server.createSubscriber({ mainMMK: 1000 });
    await chargeMessages(formerHolder, 1);
    [formerCharge] = (await getHistory(formerHolder)).items;
    await terminateSubscription(server.context, formerHolder.msisdn);
    nextHolder = await server.createSubscriber({ msisdn: formerHolder.msisdn });
  });

  test('has an empty history', async () => {
    expect((await getHistory(nextHolder)).items).toEqual([]);
  });

  test('has no usage', async () => {
    expect((await nextHolder.get('/usage')).body.items.at(-1).sms).toBe(0);
  });

  test("cannot open the former holder's receipt", async () => {
    expect((await nextHolder.get(`/transactions/${formerCharge.id}`)).status).toBe(404);
  });
});
