import { SEINPAN_PACKS } from '../dev/data/packs.js';
import { linkNumber } from '../dev/factories/links.js';
import { buyPack, signInDevice } from '../dev/factories/subscribers.js';
import { DAY_MS } from '../src/contract/myanmar-time.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

test('lists the own number first, then each linked number with its balance', async () => {
  const owner = await server.createSubscriber({ mainMMK: 2000 });
  const holder = await server.createSubscriber({ mainMMK: 7000 });
  await linkNumber(server.context, owner, holder, 'Mum');

  const response = await owner.get('/family');

  expect(response.body.items).toMatchObject([
    { msisdn: owner.msisdn, nickname: null, balance: { mainMMK: 2000 } },
    { msisdn: holder.msisdn, nickname: 'Mum', balance: { mainMMK: 7000 } },
  ]);
});

test.each([
  { remainingMMK: 1000, elapsedDays: 0, expectedAlerts: [] },
  { remainingMMK: 999, elapsedDays: 0, expectedAlerts: ['lowBalance'] },
  { remainingMMK: 1000, elapsedDays: 27, expectedAlerts: [] },
  { remainingMMK: 1000, elapsedDays: 28, expectedAlerts: ['dataExpiring'] },
  { remainingMMK: 1000, elapsedDays: 30, expectedAlerts: ['lowData'] },
  { remainingMMK: 1000, elapsedDays: 173, expectedAlerts: ['balanceExpiring', 'lowData'] },
  { remainingMMK: 1000, elapsedDays: 180, expectedAlerts: ['balanceExpired', 'lowData'] },
])(
  '$remainingMMK MMK, $elapsedDays days after a 30-day pack, has the alerts $expectedAlerts',
  async ({ remainingMMK, elapsedDays, expectedAlerts }) => {
    const pack = SEINPAN_PACKS['monthly-5'];
    const subscriber = await server.createSubscriber({ mainMMK: pack.priceMMK + remainingMMK });
    await buyPack(server.context, subscriber, pack);
    server.clock.advance(elapsedDays * DAY_MS);
    const { token } = await signInDevice(server.context, subscriber);

    const response = await server.createClient(token).get('/family');

    expect(response.body.items[0].alerts).toEqual(expectedAlerts);
  },
);
