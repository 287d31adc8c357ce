import * as fc from 'fast-check';
import {
  createQueue,
  findAdjacentTrack,
  getCurrentTrack,
  insertTrack,
  moveTrackUp,
  removeTrack,
  shuffleQueue,
  unshuffleQueue,
} from './musicQueue';

const buildQueue = (ids, currentId) =>
  createQueue(
    [...ids].map((id) => ({ id })),
    currentId,
  );
const getOrder = (queue) => queue.tracks.map((track) => track.id).join('');

function createDescendingRandom() {
  let value = 1;
  return () => (value /= 2);
}

test.each([
  ['b', 1, false, 'c'],
  ['c', 1, false, undefined],
  ['c', 1, true, 'a'],
  ['a', -1, false, undefined],
  ['a', -1, true, 'c'],
])('from %s, offset %i with wrapping %s finds %s', (currentId, offset, canWrap, expectedId) => {
  expect(findAdjacentTrack(buildQueue('abc', currentId), offset, canWrap)?.id).toBe(expectedId);
});

test.each([
  ['x', 'next', 'abxcd'],
  ['x', 'last', 'abcdx'],
  ['a', 'next', 'bacd'],
  ['d', 'next', 'abdc'],
  ['b', 'last', 'abcd'],
])('inserting %s as %s while b plays gives %s', (id, position, expectedOrder) => {
  expect(getOrder(insertTrack(buildQueue('abcd', 'b'), { id }, position))).toBe(expectedOrder);
});

test('moving a track up swaps it with the one before', () => {
  expect(getOrder(moveTrackUp(buildQueue('abcd', 'a'), { id: 'd' }))).toBe('abdc');
});

test('shuffling puts the current track first', () => {
  expect(getOrder(shuffleQueue(buildQueue('abcd', 'b'), createDescendingRandom()))).toBe('bdca');
});

test('unshuffling restores the order and keeps later edits', () => {
  const shuffledQueue = shuffleQueue(buildQueue('abcd', 'b'), createDescendingRandom());
  const editedQueue = insertTrack(removeTrack(shuffledQueue, { id: 'c' }), { id: 'x' }, 'next');

  expect(getOrder(unshuffleQueue(editedQueue))).toBe('abdx');
});

test('no sequence of edits loses the current track or repeats a track', () => {
  const edits = [
    (queue, track) => insertTrack(queue, track, 'next'),
    (queue, track) => insertTrack(queue, track, 'last'),
    moveTrackUp,
    removeTrack,
    (queue) =>
      queue.unshuffledIds ? unshuffleQueue(queue) : shuffleQueue(queue, createDescendingRandom()),
  ];
  const steps = fc.array(fc.tuple(fc.constantFrom(...edits), fc.constantFrom(...'abcdef')));

  fc.assert(
    fc.property(steps, (generatedSteps) => {
      const queue = generatedSteps.reduce(
        (editedQueue, [applyEdit, id]) => applyEdit(editedQueue, { id }),
        buildQueue('abcd', 'b'),
      );

      expect(getCurrentTrack(queue)).toEqual({ id: 'b' });
      expect(new Set(getOrder(queue)).size).toBe(queue.tracks.length);
    }),
    { seed: 1 },
  );
});
