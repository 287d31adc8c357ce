import * as covers from './covers.js';
import { basil, pinwheel } from './scenes/diy.js';
import { dancePractice, lightSticks } from './scenes/kpop.js';
import { pattala, record } from './scenes/music.js';
import { bagan, inle } from './scenes/travel.js';

const FOLK = ['I', 'vi', 'IV', 'V'];
const POP = ['vi', 'IV', 'I', 'V'];
const BALLAD = ['I', 'V', 'vi', 'IV'];
const LOUNGE = ['ii', 'V', 'I', 'vi'];

const RECIPE_ROWS = [
  // media id, picture, key as a MIDI note, tempo, chords, instrument, hasDrums
  ['bagan-balloons', bagan, 62, 96, BALLAD, 'harp', false],
  ['inle-morning', inle, 60, 72, FOLK, 'harp', false],
  ['light-sticks', lightSticks, 63, 120, POP, 'synth', true],
  ['dance-practice', dancePractice, 61, 120, BALLAD, 'synth', true],
  ['paper-pinwheel', pinwheel, 65, 120, FOLK, 'mallet', false],
  ['basil-pot', basil, 64, 96, BALLAD, 'mallet', false],
  ['pattala-minute', pattala, 62, 72, FOLK, 'mallet', false],
  ['record-groove', record, 60, 96, LOUNGE, 'harp', true],
  ['flame-tree', covers.flower, 62, 104, FOLK, 'mallet', false],
  ['monsoon', covers.rain, 60, 80, POP, 'harp', false],
  ['river-ferry', covers.river, 65, 112, BALLAD, 'mallet', true],
  ['lanterns', covers.lanterns, 63, 76, BALLAD, 'harp', false],
  ['night-drive', covers.highway, 60, 116, POP, 'synth', true],
  ['slow-orbit', covers.orbit, 61, 70, LOUNGE, 'synth', false],
  ['weekend', covers.tiles, 64, 124, FOLK, 'synth', true],
  ['city-lights', covers.skyline, 62, 88, LOUNGE, 'harp', true],
];

/** The picture and the tune of each item of MEDIA_SAMPLES, by id. */
export const RECIPES = Object.fromEntries(
  RECIPE_ROWS.map(([id, picture, keyNote, tempo, chords, instrument, hasDrums], seed) => [
    id,
    { picture, tune: { seed, keyNote, tempo, chords, instrument, hasDrums } },
  ]),
);
