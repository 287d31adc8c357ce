import * as fc from 'fast-check';
import {
  addBoardBonus,
  createPairsGame,
  dealNextBoard,
  flipCard,
  isBoardCleared,
  subtractTime,
} from './pairsRules';

const CARDS = ['owl', 'owl', 'tea', 'tea', 'fish', 'fish'];

const flipCards = (cardIndexes) =>
  cardIndexes.reduce(flipCard, { ...createPairsGame(() => 0), cards: CARDS });

test('each dealt motif is on exactly two cards', () => {
  const randomValues = fc.infiniteStream(fc.double({ min: 0, max: 0.99, noNaN: true }));
  const property = fc.property(randomValues, (values) => {
    const { cards } = createPairsGame(() => values.next().value);
    const counts = cards.map((motif) => cards.filter((card) => card === motif).length);
    expect(counts).toEqual(Array(12).fill(2));
  });

  fc.assert(property, { seed: 1 });
});

test('matches in a row score 10, 15 and 20 and clear the board', () => {
  const game = flipCards([0, 1, 2, 3, 4, 5]);

  expect([game.score, isBoardCleared(game)]).toEqual([45, true]);
});

test('a mismatch ends the streak', () => {
  expect(flipCards([0, 1, 2, 4, 2, 3]).score).toBe(20);
});

test('a third card hides the mismatch', () => {
  expect(flipCards([0, 2, 4]).openIndexes).toEqual([4]);
});

test('a card does not match itself', () => {
  expect(flipCards([0, 0])).toMatchObject({ score: 0, openIndexes: [0] });
});

test('a matched pair does not score again', () => {
  expect(flipCards([0, 1, 0, 1]).score).toBe(10);
});

test('the next board is larger and keeps the score', () => {
  const game = dealNextBoard(flipCards([0, 1, 2, 3, 4, 5]), () => 0);

  expect([game.cards.length, game.score, game.matchedIndexes]).toEqual([16, 45, []]);
});

test('the remaining time stays between 0 and one minute', () => {
  expect([subtractTime(10, 16), addBoardBonus(5000), addBoardBonus(50_000)]).toEqual([
    0, 25_000, 60_000,
  ]);
});
