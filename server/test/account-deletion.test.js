import { PARTNER_REWARDS } from '../dev/data/rewards.js';
import { linkNumber } from '../dev/factories/links.js';
import { addSpending } from '../dev/factories/loyalty.js';
import { createWallet, fundWallet } from '../dev/factories/wallets.js';
import { saveRewards } from '../src/modules/rewards/rewards.service.js';
import { completeOtp, getWrongCode } from './support/codes.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

async function requestDeletionCode(subscriber) {
  await subscriber.post('/me/deletion/code').expect(200);
  return server.outbox.getLastCode(subscriber.msisdn);
}

async function deleteAccount(subscriber) {
  const code = await requestDeletionCode(subscriber);
  await subscriber.post('/me/deletion', { code }).expect(204);
}

async function signInAgain({ msisdn }) {
  const { body } = await completeOtp(server, server.anonymous, { msisdn });
  return server.createClient(body.token);
}

describe('deleting the account', () => {
  test('ends its sessions', async () => {
    const subscriber = await server.createSubscriber();

    await deleteAccount(subscriber);

    expect((await subscriber.get('/me')).status).toBe(401);
  });

  test('erases the profile', async () => {
    const subscriber = await server.createSubscriber({ name: 'Thiri' });
    await completeOtp(server, subscriber, { msisdn: '+959791230456', purpose: 'altNumber' });

    await deleteAccount(subscriber);

    const { body } = await (await signInAgain(subscriber)).get('/me');
    expect(body).toMatchObject({ name: null, email: null, altNumbers: [] });
  });

  test('keeps the main balance', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 5000 });

    await deleteAccount(subscriber);

    const { body } = await (await signInAgain(subscriber)).get('/home');
    expect(body.balance.mainMMK).toBe(5000);
  });

  test('removes the links in both directions', async () => {
    const subscriber = await server.createSubscriber();
    const relative = await server.createSubscriber();
    await linkNumber(server.context, subscriber, relative, 'Mum');
    await linkNumber(server.context, relative, subscriber, 'Son');

    await deleteAccount(subscriber);

    expect((await relative.get('/managers')).body.items).toEqual([]);
    expect((await relative.get('/linked-accounts')).body.items).toEqual([]);
  });

  test('is refused with a wrong code', async () => {
    const subscriber = await server.createSubscriber({ name: 'Thiri' });
    const code = getWrongCode(await requestDeletionCode(subscriber));

    await subscriber.post('/me/deletion', { code }).expect(400);

    expect((await subscriber.get('/me')).body.name).toBe('Thiri');
  });
});

describe('signing up again', () => {
  test.each([
    ['/games/spin', 'SPIN_USED'],
    ['/games/coins/grants', 'COIN_GRANT_CLAIMED'],
  ])('does not renew the daily limit of %s', async (path, expectedCode) => {
    const subscriber = await server.createSubscriber();
    await subscriber.pay(path).expect(200);
    await deleteAccount(subscriber);

    const response = await (await signInAgain(subscriber)).pay(path);

    expect(response.body.code).toBe(expectedCode);
  });

  test("does not renew a reward's monthly claim", async () => {
    const subscriber = await server.createSubscriber();
    await saveRewards(server.context, PARTNER_REWARDS);
    await addSpending(server.context, subscriber, 30_000);
    const claim = (client) => client.post('/rewards/claims', { rewardId: 'tea-shop' }).expect(200);
    const { body: firstClaim } = await claim(subscriber);
    await deleteAccount(subscriber);

    const { body: secondClaim } = await claim(await signInAgain(subscriber));

    expect(secondClaim.code).toBe(firstClaim.code);
  });
});

test('requesting the deletion code erases nothing', async () => {
  const subscriber = await server.createSubscriber();
  await linkNumber(server.context, subscriber, await server.createSubscriber(), 'Mum');

  await requestDeletionCode(subscriber);

  expect((await subscriber.get('/linked-accounts')).body.items).toHaveLength(1);
});

test.each([
  [
    'the wallet has money',
    (subscriber) => createWallet(server.context, subscriber, { balanceMMK: 1000 }),
  ],
  ['a loan is owed', (subscriber) => subscriber.pay('/loans', { amountMMK: 500 }).expect(200)],
])('no deletion code is sent while %s', async (_, arrangeObstacle) => {
  const subscriber = await server.createSubscriber();
  await arrangeObstacle(subscriber);

  const response = await subscriber.post('/me/deletion/code');

  expect(response.status).toBe(409);
  expect(server.outbox.getLastCode(subscriber.msisdn)).toBeUndefined();
});

test('money that arrives after the code was sent stops the deletion', async () => {
  const subscriber = await server.createSubscriber();
  await createWallet(server.context, subscriber);
  const code = await requestDeletionCode(subscriber);
  await fundWallet(server.context, subscriber.msisdn, 1000);

  await subscriber.post('/me/deletion', { code }).expect(409);

  expect((await subscriber.get('/wallet')).body.balanceMMK).toBe(1000);
});
