import { readFileSync } from 'node:fs';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const PACK_CELLS = {
  id: 'night-2',
  operator: 'Seinpan',
  name: 'Night 2',
  nameMy: 'ညသုံး 2',
  dataMB: '၂,၀၀၀',
  voiceMin: '',
  validityDays: '3',
  priceMMK: '900',
};

let admin;
let subscriber;

beforeAll(async () => {
  admin = await server.createStaffClient('admin');
  subscriber = await server.createSubscriber();
});

const importCsv = (csv) => admin.post('/admin/imports/packs').type('text/csv').send(csv);

function importPack(overrides) {
  const cells = { ...PACK_CELLS, ...overrides };
  return importCsv(`${Object.keys(cells).join(';')}\n${Object.values(cells).join(';')}`);
}

async function findListedPack(id) {
  const response = await subscriber.get('/packs').expect(200);
  return response.body.items.find((pack) => pack.id === id);
}

test('the documented sample imports', async () => {
  const csv = readFileSync(new URL('../../docs/imports/packs.csv', import.meta.url), 'utf8');

  const response = await importCsv(csv);

  expect(response.body.importedCount).toBe(4);
});

test('an imported pack is on sale, with its type derived from its contents', async () => {
  await importPack().expect(200);

  expect(await findListedPack('night-2')).toMatchObject({
    type: 'data',
    dataMB: 2000,
    voiceMin: 0,
    sms: 0,
    priceMMK: 900,
  });
});

test('isActive FALSE withdraws a pack', async () => {
  await importPack().expect(200);

  await importPack({ isActive: 'FALSE' }).expect(200);

  expect(await findListedPack('night-2')).toBeUndefined();
});

test.each([
  ['dataMB', '0'],
  ['priceMMK', '0'],
  ['operator', 'Telenor'],
  ['id', 'night 2'],
  ['isActive', 'maybe'],
])('%s "%s" is refused with its row and column', async (column, cell) => {
  const response = await importPack({ [column]: cell });

  expect(response.body.errors).toMatchObject([{ row: 2, column }]);
});
