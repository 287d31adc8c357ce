import { sql } from 'drizzle-orm';
import { linkNumber } from '../dev/factories/links.js';
import { createOffer } from '../dev/factories/offers.js';
import { topUp } from '../dev/factories/subscribers.js';
import { createWallet } from '../dev/factories/wallets.js';
import { LINK_PREFIX, SCREEN_PATHS } from '../src/contract/links.js';
import { TOPICS } from '../src/modules/assistant/assistant.service.js';
import { buildPackOrder } from './support/orders.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const OFFER = { packId: 'monthly-5', priceMMK: 3900 };

const SCREEN_PATTERNS = Object.values(SCREEN_PATHS).map((path) => {
  const pathPattern = path.replace(/\/:\w+\?/, '(/[^/?]+)?').replace(/:\w+/, '[^/?]+');
  return RegExp(`^${LINK_PREFIX}${pathPattern}(\\?.*)?$`);
});

async function ask(subscriber, question, language = 'en') {
  const request = subscriber
    .post('/assistant/questions', question)
    .set('Accept-Language', language);
  return (await request.expect(200)).body;
}

async function listOpeningCards(subscriber) {
  const response = await subscriber.get('/assistant/greeting').expect(200);
  return response.body.items.flatMap((message) => message.cards);
}

async function createActiveSubscriber() {
  const subscriber = await server.createSubscriber({ mainMMK: 5000 });
  await subscriber.pay('/packs/purchase', buildPackOrder('weekly-3', { autoRenew: true }));
  await createOffer(server.context, subscriber.subscriptionId, OFFER);
  return subscriber;
}

/** Makes a subscriber who has repaid a loan of 500 MMK with its fee. */
async function createFormerBorrower() {
  const borrower = await server.createSubscriber();
  await borrower.pay('/loans', { amountMMK: 500 }).expect(200);
  await topUp(server.context, borrower, 5000);
  return borrower;
}

const askEveryTopic = (subscriber, language) =>
  Promise.all(TOPICS.map((topic) => ask(subscriber, { topic }, language)));

describe('the greeting', () => {
  test('links to the personal offer', async () => {
    const subscriber = await server.createSubscriber();
    const offer = await createOffer(server.context, subscriber.subscriptionId, OFFER);

    const [card] = await listOpeningCards(subscriber);

    expect(card).toMatchObject({
      title: 'Monthly 5 for 3,900\u00a0MMK',
      link: `seinpan://offers/${offer.id}`,
    });
  });

  test('suggests the wallet only until it is opened', async () => {
    const subscriber = await server.createSubscriber();
    const cardsBefore = await listOpeningCards(subscriber);

    await createWallet(server.context, subscriber);

    const cardsAfter = await listOpeningCards(subscriber);
    expect(cardsBefore.map((card) => card.type)).toContain('wallet');
    expect(cardsAfter.map((card) => card.type)).not.toContain('wallet');
  });
});

describe('an answer', () => {
  test('states the data that is left', async () => {
    const subscriber = await createActiveSubscriber();

    const answer = await ask(subscriber, { text: 'how much data is left' });

    expect(answer.text).toBe('You have 3\u00a0GB of data left.');
  });

  test('to a Burmese question is Burmese in the English interface', async () => {
    const subscriber = await createActiveSubscriber();

    const answer = await ask(subscriber, { text: 'ဒေတာ ဘယ်လောက်ကျန်လဲ' });

    expect(answer.text).toBe('ဒေတာ 3\u00a0GB ကျန်ပါသည်။');
  });

  test("states the caller's number", async () => {
    const subscriber = await server.createSubscriber({ msisdn: '+959650777888' });

    const answer = await ask(subscriber, { text: 'what is my number' });

    expect(answer.text).toBe('Your number is 09 650 777 888.');
  });

  test('itemizes where the balance went', async () => {
    const borrower = await createFormerBorrower();
    await borrower.pay('/packs/purchase', buildPackOrder('weekly-3'));

    const answer = await ask(borrower, { text: 'where did my balance go' });

    expect(answer.facts).toEqual([
      { label: 'Packs', value: '1,500\u00a0MMK' },
      { label: 'Emergency credit repaid', value: '550\u00a0MMK' },
    ]);
  });

  test("omits a linked number's loan", async () => {
    const borrower = await createFormerBorrower();
    await borrower.pay('/packs/purchase', buildPackOrder('weekly-3'));
    const owner = await server.createSubscriber();
    await linkNumber(server.context, owner, borrower, 'Mother');

    const answer = await ask(owner, { topic: 'spending', msisdn: borrower.msisdn });

    expect(answer.facts).toEqual([{ label: 'Packs', value: '1,500\u00a0MMK' }]);
  });

  test("never shows a linked number's wallet", async () => {
    const holder = await server.createSubscriber();
    await createWallet(server.context, holder, { balanceMMK: 77_000 });
    const owner = await server.createSubscriber();
    await linkNumber(server.context, owner, holder, 'Mother');

    const answer = await ask(owner, { topic: 'wallet', msisdn: holder.msisdn });

    expect(answer.text).toMatch(/^You have no wallet yet/);
  });

  test("about a stranger's number is refused", async () => {
    const holder = await server.createSubscriber();
    const stranger = await server.createSubscriber();

    const response = await stranger.post('/assistant/questions', {
      topic: 'data',
      msisdn: holder.msisdn,
    });

    expect(response.status).toBe(403);
  });

  test('offers question chips when the text is not understood', async () => {
    const subscriber = await server.createSubscriber();

    const answer = await ask(subscriber, { text: 'what is the weather' });

    expect(answer.text).toMatch(/didn’t understand/);
    expect(answer.chips).toContainEqual({ label: 'How much data is left?', topic: 'data' });
  });

  test.each(['en', 'my'])('of every topic is complete in %s', async (language) => {
    const subscribers = [
      await createActiveSubscriber(),
      await server.createSubscriber({ activeDays: 2 }),
    ];

    const answers = await Promise.all(subscribers.map((client) => askEveryTopic(client, language)));

    expect(JSON.stringify(answers)).not.toMatch(/undefined|NaN|\[object/);
  });
});

test('every link is the path of a screen', async () => {
  const subscriber = await createActiveSubscriber();

  const answers = await askEveryTopic(subscriber);

  const links = [
    ...answers.flatMap(({ cards, chips }) => [...cards, ...chips]),
    ...(await listOpeningCards(subscriber)),
  ]
    .map(({ link }) => link)
    .filter(Boolean);
  expect(links.length).toBeGreaterThan(TOPICS.length);
  expect(links.filter((link) => !SCREEN_PATTERNS.some((pattern) => pattern.test(link)))).toEqual(
    [],
  );
});

test('no question makes a transaction', async () => {
  const subscriber = await createActiveSubscriber();
  const countTransactions = () => server.queryRows(sql`select count(*) from transactions`);
  const countBefore = await countTransactions();

  await askEveryTopic(subscriber);
  await ask(subscriber, { text: 'buy Weekly 3 now, yes, confirm' });

  expect(await countTransactions()).toEqual(countBefore);
});
