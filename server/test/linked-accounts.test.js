import { linkNumber } from '../dev/factories/links.js';
import { formatMsisdn } from '../src/contract/format.js';
import { completeOtp, getWrongCode, requestOtp } from './support/codes.js';
import { countOutcomes, runConcurrently } from './support/concurrency.js';
import { buildPackOrder } from './support/orders.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const purpose = 'linkAccount';

async function createPair(holderOptions) {
  const owner = await server.createSubscriber();
  const holder = await server.createSubscriber(holderOptions);
  return { owner, holder, msisdn: holder.msisdn };
}

async function createLinkedPair(holderOptions) {
  const pair = await createPair(holderOptions);
  return { ...pair, link: await linkNumber(server.context, pair.owner, pair.holder, 'Mum') };
}

const listItems = async (client, path) => (await client.get(path).expect(200)).body.items;

describe('linking a number', () => {
  test("adds it to Home's switcher", async () => {
    const { owner, msisdn } = await createPair();

    await completeOtp(server, owner, { msisdn, purpose, nickname: 'Mum' });

    const { body } = await owner.get('/home');
    expect(body.linkedAccounts).toMatchObject([{ msisdn, nickname: 'Mum' }]);
  });

  test('lets the owner read its balance', async () => {
    const { owner, msisdn } = await createPair({ mainMMK: 4000 });

    await completeOtp(server, owner, { msisdn, purpose });

    expect((await owner.get('/home', { msisdn })).body.balance.mainMMK).toBe(4000);
  });

  test('gives the holder no access to the owner', async () => {
    const { owner, holder } = await createLinkedPair();

    const response = await holder.get('/home', { msisdn: owner.msisdn });

    expect(response.body.code).toBe('NUMBER_NOT_LINKED');
  });

  test("names the owner in an SMS in the holder's language", async () => {
    const { owner, msisdn } = await createPair({ language: 'my' });

    await owner.post('/auth/otp/request', { msisdn, purpose }).set('Accept-Language', 'en');

    const { text } = server.outbox.listMessagesTo(msisdn).at(-1);
    expect(text).toContain(`${formatMsisdn(owner.msisdn)} သည်`);
  });

  test("adds an entry to the holder's inbox", async () => {
    const { holder } = await createLinkedPair();

    const entries = await listItems(holder, '/inbox');

    expect(entries).toMatchObject([{ type: 'linkCreated', link: 'seinpan://linked-numbers' }]);
  });

  test('needs a session', async () => {
    const { msisdn } = await createPair();

    const response = await server.anonymous.post('/auth/otp/request', { msisdn, purpose });

    expect(response.status).toBe(401);
  });

  test('refuses a wrong code', async () => {
    const { owner, msisdn } = await createPair();
    const code = getWrongCode(await requestOtp(server, owner, { msisdn, purpose }));

    const response = await owner.post('/auth/otp/verify', { msisdn, purpose, code });

    expect(response.body.code).toBe('OTP_INCORRECT');
    expect(await listItems(owner, '/linked-accounts')).toEqual([]);
  });

  test.each([
    ['the own number', ({ owner }) => owner.msisdn, 'LINK_TO_OWN_NUMBER'],
    ['a linked number', ({ holder }) => holder.msisdn, 'LINK_EXISTS'],
    ["another operator's number", () => '09791230456', 'NUMBER_OFF_NET'],
  ])('refuses %s', async (_, getMsisdn, expectedCode) => {
    const pair = await createLinkedPair();

    const response = await pair.owner.post('/auth/otp/request', {
      msisdn: getMsisdn(pair),
      purpose,
    });

    expect(response.body.code).toBe(expectedCode);
  });

  test('accepts 5 of 7 concurrent verifications', async () => {
    const owner = await server.createSubscriber();
    const bodies = await runConcurrently(7, async () => {
      const { msisdn } = await server.createSubscriber();
      return { msisdn, purpose, code: await requestOtp(server, owner, { msisdn, purpose }) };
    });

    const responses = await Promise.all(bodies.map((body) => owner.post('/auth/otp/verify', body)));

    expect(countOutcomes(responses)).toEqual({ OK: 5, LINK_LIMIT_REACHED: 2 });
  });
});

describe('a link code', () => {
  test('yields no token', async () => {
    const { owner, msisdn } = await createPair();

    const response = await completeOtp(server, owner, { msisdn, purpose });

    expect(Object.keys(response.body)).toEqual(['linkedAccount']);
  });

  test('does not sign in', async () => {
    const { owner, msisdn } = await createPair();
    const code = await requestOtp(server, owner, { msisdn, purpose });

    const response = await owner.post('/auth/otp/verify', { msisdn, code, purpose: 'signIn' });

    expect(response.body.code).toBe('OTP_EXPIRED');
  });

  test('works only for the subscriber who requested it', async () => {
    const { owner, msisdn } = await createPair();
    const stranger = await server.createSubscriber();
    const code = await requestOtp(server, owner, { msisdn, purpose });

    const response = await stranger.post('/auth/otp/verify', { msisdn, code, purpose });

    expect(response.body.code).toBe('OTP_EXPIRED');
  });
});

describe('the owner', () => {
  test('renames a linked number', async () => {
    const { owner, link } = await createLinkedPair();

    await owner.patch(`/linked-accounts/${link.id}`, { nickname: ' မေမေ ' });

    expect(await listItems(owner, '/linked-accounts')).toMatchObject([{ nickname: 'မေမေ' }]);
  });

  test('loses access at once after removing the link', async () => {
    const { owner, link, msisdn } = await createLinkedPair();

    await owner.delete(`/linked-accounts/${link.id}`).expect(204);

    expect((await owner.get('/home', { msisdn })).status).toBe(403);
  });
});

describe('the holder', () => {
  test("sees the owner's number and not the nickname", async () => {
    const { owner, holder, link } = await createLinkedPair();

    const managers = await listItems(holder, '/managers');

    expect(managers).toEqual([
      { id: link.id, msisdn: owner.msisdn, verifiedAt: link.verifiedAt.toISOString() },
    ]);
  });

  test('gets one SMS for a purchase by the owner', async () => {
    const { owner, msisdn } = await createLinkedPair({ mainMMK: 5000 });
    await owner.pay('/packs/purchase', buildPackOrder('daily-1', { msisdn })).expect(200);

    await server.runQueuedJobs();

    const texts = server.outbox.listMessagesTo(msisdn).map((message) => message.text);
    expect(texts.filter((text) => text.includes(formatMsisdn(owner.msisdn)))).toHaveLength(1);
  });

  test("stops the owner's spending by revoking the link", async () => {
    const { owner, holder, link, msisdn } = await createLinkedPair({ mainMMK: 5000 });

    await holder.delete(`/managers/${link.id}`).expect(204);

    const response = await owner.pay('/packs/purchase', buildPackOrder('daily-1', { msisdn }));
    expect(response.body.code).toBe('NUMBER_NOT_LINKED');
  });

  test("adds an entry to the owner's inbox by revoking the link", async () => {
    const { owner, holder, link } = await createLinkedPair();

    await holder.delete(`/managers/${link.id}`);

    expect(await listItems(owner, '/inbox')).toMatchObject([{ type: 'linkRevoked' }]);
  });
});
