import { MEDIA_SAMPLES } from '../dev/data/media.js';
import { mediaImportRow } from '../src/modules/media/media.dto.js';
import { saveMediaItems } from '../src/modules/media/media.service.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const TRACK = MEDIA_SAMPLES.find((sample) => sample.id === 'flame-tree');

let subscriber;

beforeAll(async () => {
  await saveMediaItems(server.context, MEDIA_SAMPLES);
  subscriber = await server.createSubscriber();
});

async function listIds(query) {
  return (await subscriber.get('/media', query)).body.items.map((item) => item.id);
}

describe('the catalog', () => {
  test('lists one category', async () => {
    expect(await listIds({ kind: 'video', category: 'travel' })).toEqual([
      'bagan-balloons',
      'inle-morning',
    ]);
  });

  test('has URLs that the server answers', async () => {
    const [track] = (await subscriber.get('/media', { kind: 'track' })).body.items;

    const responses = await Promise.all(
      [track.url, track.artworkUrl].map((url) => server.anonymous.get(url)),
    );

    expect(responses.map((response) => response.type)).toEqual(['audio/mp4', 'image/webp']);
  });

  test('leaves out a withdrawn item, whose files may be gone', async () => {
    const row = { ...TRACK, id: 'withdrawn', filePath: 'gone.m4a', isActive: false };
    await saveMediaItems(server.context, [row]);

    expect(await listIds({ kind: 'track' })).not.toContain('withdrawn');
  });

  test('continues after a full page', async () => {
    const buildRow = (_, index) => ({ ...TRACK, id: `paged-${index}`, title: 'Paged' });
    await saveMediaItems(server.context, Array.from({ length: 31 }, buildRow));
    const query = { kind: 'track', search: 'paged' };

    const { nextCursor } = (await subscriber.get('/media', query)).body;

    expect(await listIds({ ...query, cursor: nextCursor })).toEqual(['paged-0']);
  });
});

describe('a search', () => {
  test.each([
    ['words in any order and case', 'FERRY river', ['river-ferry']],
    ['a title word and a creator word', 'studio orbit', ['slow-orbit']],
    ['U+1037 before U+103A', 'သင\u1037\u103aအတွက်', ['lanterns']],
    ['U+103A before U+1037', 'သင\u103a\u1037အတွက်', ['lanterns']],
    ['% as plain text', '%', []],
    ['_ as plain text', 'r_ver', []],
  ])('takes %s', async (_description, search, expectedIds) => {
    expect(await listIds({ kind: 'track', search })).toEqual(expectedIds);
  });
});

describe('an import row', () => {
  const cells = { ...TRACK, durationSec: '52' };

  test('takes a category as the app spells it', () => {
    const video = { kind: 'Video', category: 'K-pop', filePath: 'clip.MP4' };

    expect(mediaImportRow.parse({ ...cells, ...video }).category).toBe('kpop');
  });

  test.each([
    ['filePath', '../outside.m4a'],
    ['filePath', 'tracks/../../outside.m4a'],
    ['filePath', '/tracks/flame-tree.m4a'],
    ['filePath', 'tracks\\flame-tree.m4a'],
    ['filePath', 'videos/inle-morning.mp4'],
    ['filePath', undefined],
    ['artworkPath', 'cover.svg'],
    ['category', 'travel'],
    ['kind', 'podcast'],
  ])('is refused if %s is %s', (column, text) => {
    const { error } = mediaImportRow.safeParse({ ...cells, [column]: text });

    expect(error.issues).toMatchObject([{ path: [column] }]);
  });
});
