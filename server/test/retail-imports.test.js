import { readFileSync } from 'node:fs';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const STORE_CELLS = {
  id: 'insein',
  name: 'Insein',
  nameMy: 'အင်းစိန်',
  address: 'Insein Road',
  addressMy: 'အင်းစိန်လမ်း',
  lat: '16.89',
  lng: '96.1',
  hours: '09:00-18:00',
};

let admin;
let subscriber;

beforeAll(async () => {
  admin = await server.createStaffClient('admin');
  subscriber = await server.createSubscriber();
});

const importCsv = (kind, csv) => admin.post(`/admin/imports/${kind}`).type('text/csv').send(csv);

const readSample = (kind) =>
  readFileSync(new URL(`../../docs/imports/${kind}.csv`, import.meta.url), 'utf8');

function importStore(overrides) {
  const cells = { ...STORE_CELLS, ...overrides };
  return importCsv('stores', `${Object.keys(cells).join(';')}\n${Object.values(cells).join(';')}`);
}

test('imported townships are listed under their regions in alphabetical order', async () => {
  await importCsv('delivery-areas', readSample('delivery-areas')).expect(200);

  const { body } = await subscriber.get('/delivery-areas').set('Accept-Language', 'en');

  expect(body.items).toMatchObject([
    { name: 'Shan', townships: [{ name: 'Taunggyi', nameMy: 'တောင်ကြီး' }] },
    { name: 'Yangon', townships: [{ name: 'Bahan' }, { name: 'Sanchaung' }] },
  ]);
});

test('the active imported numbers go on sale', async () => {
  await importCsv('numbers', readSample('numbers')).expect(200);

  const { body } = await subscriber.get('/numbers');

  expect(body.items).toEqual([{ msisdn: '+959658108888' }, { msisdn: '+959658209999' }]);
});

test("another operator's number is refused with its row", async () => {
  const response = await importCsv('numbers', 'msisdn\n09658000001\n09421234567');

  expect(response.body.message).toMatch(/row 3.*msisdn.*ON_NET_PREFIXES/i);
});

test('an imported broadband account has its plan and status', async () => {
  const network = await server.createStaffClient('network');
  await importCsv('broadband-accounts', readSample('broadband-accounts')).expect(200);

  const { body } = await network.get('/network/broadband-accounts/70022222');

  expect(body).toMatchObject({ plan: 'Home Fibre 80', priceMMK: 49_000, status: 'suspended' });
});

test("a store's cells are normalized", async () => {
  await importStore({ lat: '၁၆,၈၉', hours: '၉:၀၀ – 18:00', closedDays: 'Sat, Sun' }).expect(200);

  const { body } = await subscriber.get('/stores');

  expect(body.items).toMatchObject([
    { lat: 16.89, hours: '09:00-18:00', closedDays: ['sat', 'sun'], phone: null },
  ]);
});

test.each([
  ['lat', '96.1'],
  ['lng', 'east'],
  ['hours', '9am-6pm'],
  ['hours', '18:00-09:00'],
  ['closedDays', 'holidays'],
  ['closedDays', 'sun mon tue wed thu fri sat'],
  ['phone', '9650000101'],
])('a store with %s "%s" is refused with that column', async (column, cell) => {
  const response = await importStore({ [column]: cell });

  expect(response.ok).toBe(false);
  expect(response.body.message).toContain(column);
});
