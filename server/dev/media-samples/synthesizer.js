import { FULL_TURN, getNoise } from './svg.js';

export const SAMPLE_RATE = 32_000;

const STEPS_PER_BAR = 8;
const PENTATONIC_SEMITONES = [0, 2, 4, 7, 9, 12, 14, 16];
const ECHO_STEP_COUNT = 3;
const ECHO_GAIN = 0.28;
const PEAK_LEVEL = 0.8;

/** Chords as semitones from the key. */
const CHORDS = { I: [0, 4, 7], ii: [2, 5, 9], IV: [-7, -3, 0], V: [-5, -1, 2], vi: [-3, 0, 4] };

/** Each instrument maps a phase in radians and the note's age in seconds to a sample. */
const INSTRUMENTS = {
  mallet: (phase, age) =>
    Math.sin(phase) * Math.exp(-5 * age) + 0.35 * Math.sin(4 * phase) * Math.exp(-22 * age),
  harp: (phase, age) =>
    Math.sin(phase + 1.2 * Math.sin(phase) * Math.exp(-7 * age)) * Math.exp(-3 * age),
  synth: (phase, age) =>
    0.7 * Math.sin(phase + 1.8 * Math.sin(2 * phase) * Math.exp(-4 * age)) * Math.exp(-4 * age),
  pad: (phase, age) => (Math.sin(phase) + 0.5 * Math.sin(1.004 * phase)) * Math.min(1, 3 * age),
  bass: (phase, age) => (Math.sin(phase) + 0.4 * Math.sin(2 * phase)) * Math.exp(-3 * age),
  kick: (phase, age) => Math.sin(phase + 14 * (1 - Math.exp(-35 * age))) * Math.exp(-14 * age),
  shaker: (phase, age) => (getNoise(phase) - 0.5) * Math.exp(-55 * age),
};

function addNote(samples, { instrument, midiNote, startSec, durationSec, gain }) {
  const frequency = 440 * 2 ** ((midiNote - 69) / 12);
  const startIndex = Math.round(startSec * SAMPLE_RATE);
  const sampleCount = Math.min(durationSec * SAMPLE_RATE, samples.length - startIndex);
  for (let index = 0; index < sampleCount; index += 1) {
    const age = index / SAMPLE_RATE;
    const envelope = Math.min(1, age / 0.004, (durationSec - age) / 0.08);
    samples[startIndex + index] +=
      gain * envelope * INSTRUMENTS[instrument](FULL_TURN * frequency * age, age);
  }
}

/** Returns a melody note in semitones, or undefined for a rest. Strong beats take a chord tone. */
function getMelodyNote({ seed }, chord, barIndex, step) {
  const phraseSeed =
    seed * 100 + (Math.floor(barIndex / 8) % 2) * 40 + (barIndex % 2) * STEPS_PER_BAR;
  if (barIndex % 4 === 3 && step > 4) return undefined;
  if (step % 4 === 0) return chord[Math.floor(getNoise(phraseSeed + step) * 3)] + 12;
  if (getNoise(phraseSeed + step + 0.5) < 0.35) return undefined;
  return PENTATONIC_SEMITONES[3 + Math.floor(getNoise(phraseSeed + step) * 5)];
}

/** Lists the notes of one step as `[instrument, semitones, stepCount, gain]`. */
function listStepNotes(tune, barIndex, step) {
  const chord = CHORDS[tune.chords[barIndex % tune.chords.length]];
  const melodyNote = getMelodyNote(tune, chord, barIndex, step);
  const notes = [['harp', chord[step % 3], 3, 0.1]];
  if (melodyNote !== undefined) notes.push([tune.instrument, melodyNote, 4, 0.34]);
  if (step === 0) notes.push(...chord.map((semitones) => ['pad', semitones, STEPS_PER_BAR, 0.04]));
  if (step % 3 === 0) notes.push(['bass', chord[0] - 12, 2, 0.24]);
  if (step % 2 === 1) notes.push(['shaker', 0, 1, 0.12]);
  if (tune.hasDrums && step % 2 === 0) notes.push(['kick', -28, 1, 0.45]);
  return notes;
}

function masterSamples(samples, echoSec) {
  const echoOffset = Math.round(echoSec * SAMPLE_RATE);
  for (let index = echoOffset; index < samples.length; index += 1) {
    samples[index] += ECHO_GAIN * samples[index - echoOffset];
  }
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const getFadeGain = (index) => Math.min(1, (samples.length - index) / SAMPLE_RATE);
  return samples.map((sample, index) => (sample / peak) * PEAK_LEVEL * getFadeGain(index));
}

/**
 * Renders `durationSec` of a tune as mono samples.
 * @param {{seed: number, keyNote: number, tempo: number, chords: string[], instrument: string, hasDrums?: boolean}} tune
 */
export function synthesizeTune(tune, durationSec) {
  const samples = new Float32Array(durationSec * SAMPLE_RATE);
  const stepSec = 30 / tune.tempo;
  for (let index = 0; index * stepSec < durationSec; index += 1) {
    const notes = listStepNotes(tune, Math.floor(index / STEPS_PER_BAR), index % STEPS_PER_BAR);
    for (const [instrument, semitones, stepCount, gain] of notes) {
      const timing = { startSec: index * stepSec, durationSec: stepCount * stepSec };
      addNote(samples, { instrument, midiNote: tune.keyNote + semitones, gain, ...timing });
    }
  }
  return masterSamples(samples, ECHO_STEP_COUNT * stepSec);
}
