// Renders the files in dev/media: `node dev/media-samples/main.js [id...]`.
// Needs ffmpeg with librsvg, libwebp and libx264.
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MEDIA_SAMPLES } from '../data/media.js';
import { DEV_ENV } from '../env.js';
import { RECIPES } from './recipes.js';
import { buildSvg } from './svg.js';
import { SAMPLE_RATE, synthesizeTune } from './synthesizer.js';

const FRAME_RATE = 24;
const POSTER_PROGRESS = 0.85;
const PICTURE_SIZES = { video: { width: 540, height: 960 }, track: { width: 540, height: 540 } };

const AUDIO_INPUT = `-f f32le -ar ${SAMPLE_RATE} -ac 1 -i tune.raw`;
const AUDIO_OUTPUT = '-c:a aac -b:a 48k -movflags +faststart';
const VIDEO_OUTPUT = '-c:v libx264 -profile:v main -pix_fmt yuv420p -crf 27 -tune animation';
const FFMPEG_OPTIONS = {
  artwork: '-i artwork.svg -quality 85',
  track: `${AUDIO_INPUT} ${AUDIO_OUTPUT}`,
  video: `-framerate ${FRAME_RATE} -i frame-%d.svg ${AUDIO_INPUT} ${VIDEO_OUTPUT} ${AUDIO_OUTPUT}`,
};

function runFfmpeg(workDirectory, options, mediaPath) {
  const outputPath = path.join(DEV_ENV.MEDIA_DIRECTORY, mediaPath);
  const args = `-y -loglevel error -filter_threads 1 ${options} -threads 1`.split(' ');
  mkdirSync(path.dirname(outputPath), { recursive: true });
  execFileSync('ffmpeg', [...args, outputPath], { cwd: workDirectory, stdio: 'inherit' });
}

function renderSample({ id, kind, durationSec, filePath, artworkPath }) {
  const { picture, tune } = RECIPES[id];
  const workDirectory = mkdtempSync(path.join(tmpdir(), 'seinpan-media-'));
  const writeInput = (name, data) => writeFileSync(path.join(workDirectory, name), data);
  const drawFrame = (progress) =>
    buildSvg(PICTURE_SIZES[kind], picture.colors, picture.draw(progress));

  writeInput('artwork.svg', drawFrame(POSTER_PROGRESS));
  writeInput('tune.raw', synthesizeTune(tune, durationSec));
  const frameCount = kind === 'video' ? durationSec * FRAME_RATE : 0;
  for (let index = 0; index < frameCount; index += 1) {
    writeInput(`frame-${index}.svg`, drawFrame(index / frameCount));
  }
  runFfmpeg(workDirectory, FFMPEG_OPTIONS.artwork, artworkPath);
  runFfmpeg(workDirectory, FFMPEG_OPTIONS[kind], filePath);
  rmSync(workDirectory, { recursive: true });
  console.log(filePath);
}

const requestedIds = process.argv.slice(2);
for (const sample of MEDIA_SAMPLES) {
  if (requestedIds.length === 0 || requestedIds.includes(sample.id)) renderSample(sample);
}
