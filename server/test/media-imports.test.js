import { readFileSync } from 'node:fs';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const readSample = (kind) =>
  readFileSync(new URL(`../../docs/imports/${kind}.csv`, import.meta.url), 'utf8');

async function importCsv(kind, csv) {
  const admin = await server.createStaffClient('admin');
  return admin.post(`/admin/imports/${kind}`).type('text/csv').send(csv);
}

test.each([
  ['rewards', '/rewards', ['tea-shop', 'cinema']],
  ['media', '/media?kind=track', ['flame-tree']],
])('the %s sample, imported twice, is listed once', async (kind, path, expectedIds) => {
  const subscriber = await server.createSubscriber();

  await importCsv(kind, readSample(kind));
  await importCsv(kind, readSample(kind));

  expect((await subscriber.get(path)).body.items.map((item) => item.id)).toEqual(expectedIds);
});

test('a missing media file is reported with its row and column', async () => {
  const csv = readSample('media').replace('flame-tree.webp', 'absent.webp');

  const response = await importCsv('media', csv);

  expect(response.body.message).toContain(
    'Row 3, column artworkPath: MEDIA_DIRECTORY has no file "tracks/absent.webp"',
  );
});
