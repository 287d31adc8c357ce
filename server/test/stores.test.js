import { STORES } from '../dev/data/stores.js';
import { saveStores } from '../src/modules/stores/stores.service.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const getStore = (id) => STORES.find((store) => store.id === id);

beforeAll(() =>
  saveStores(server.context, [
    ...['hledan', 'zegyo', 'bago'].map((id) => ({ ...getStore(id), isActive: true })),
    { ...getStore('pathein'), isActive: false },
  ]),
);

test.each([
  ['en', ['bago', 'hledan', 'zegyo']],
  ['my', ['zegyo', 'bago', 'hledan']],
])('the active stores are in the alphabetical order of %s', async (language, expectedIds) => {
  const subscriber = await server.createSubscriber();

  const response = await subscriber.get('/stores').set('Accept-Language', language);

  expect(response.body.items.map((store) => store.id)).toEqual(expectedIds);
});
