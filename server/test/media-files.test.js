import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildMediaUrl } from '../src/modules/media/media-files.js';
import { useTestServer } from './support/test-server.js';

const parentDirectory = mkdtempSync(path.join(tmpdir(), 'seinpan-media-test-'));
const mediaDirectory = path.join(parentDirectory, 'media');
const server = useTestServer({ MEDIA_DIRECTORY: mediaDirectory });

const CLIP_URL = '/media-files/clip.mp4';
const BURMESE_FILE_NAME = 'သီချင်း #1.m4a';

beforeAll(() => {
  mkdirSync(mediaDirectory);
  writeFileSync(path.join(parentDirectory, 'outside.mp4'), 'outside');
  for (const name of ['clip.mp4', '.hidden.mp4', 'notes.txt', BURMESE_FILE_NAME]) {
    writeFileSync(path.join(mediaDirectory, name), '0123456789');
  }
});

afterAll(() => rmSync(parentDirectory, { recursive: true }));

/** Sends `requestPath` as it is; supertest would resolve its dot segments first. */
function getRawStatus(requestPath) {
  return new Promise((resolve, reject) => {
    const onResponse = (response) => resolve(response.resume().statusCode);
    get(server.url, { path: requestPath }, onResponse).on('error', reject);
  });
}

test('a range request gets only its bytes', async () => {
  const response = await server.anonymous.get(CLIP_URL).set('Range', 'bytes=2-5');

  expect(response.status).toBe(206);
  expect(response.headers['content-range']).toBe('bytes 2-5/10');
  expect(String(response.body)).toBe('2345');
});

test('a range beyond the end gets 416 with the length', async () => {
  const response = await server.anonymous.get(CLIP_URL).set('Range', 'bytes=50-');

  expect([response.status, response.headers['content-range']]).toEqual([416, 'bytes */10']);
});

test('a file is cacheable and loads from another origin', async () => {
  const response = await server.anonymous.get(CLIP_URL);

  expect(response.headers).toMatchObject({
    'cache-control': 'public, max-age=604800',
    'cross-origin-resource-policy': 'cross-origin',
  });
});

test('an unchanged file is not sent again', async () => {
  const { etag } = (await server.anonymous.get(CLIP_URL)).headers;

  const response = await server.anonymous.get(CLIP_URL).set('If-None-Match', etag);

  expect(response.status).toBe(304);
});

test('a file name may have Burmese letters and URL characters', async () => {
  expect(await getRawStatus(buildMediaUrl(BURMESE_FILE_NAME))).toBe(200);
});

test.each([
  '../outside.mp4',
  '%2e%2e/outside.mp4',
  '..%2foutside.mp4',
  '..%5coutside.mp4',
  'clip.mp4%00.mp4',
  '.hidden.mp4',
  'notes.txt',
  'absent.mp4',
  '',
])('the path "%s" is not found', async (mediaPath) => {
  expect(await getRawStatus(`/media-files/${mediaPath}`)).toBe(404);
});
