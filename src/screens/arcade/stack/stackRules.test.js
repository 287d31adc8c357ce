import * as fc from 'fast-check';
import { createStackGame, dropBlock, getSliderLeft } from './stackRules';

const dropWithOffset = (game, offset) => dropBlock(game, game.floors.at(-1).left + offset);
const playOffsets = (offsets) => offsets.reduce(dropWithOffset, createStackGame());

test.each([
  [30, { left: 100, width: 150 }, { left: 250, width: 30 }],
  [-30, { left: 70, width: 150 }, { left: 40, width: 30 }],
])('a block that is %i off loses its overhang', (offset, expectedFloor, expectedOffcut) => {
  const game = playOffsets([offset]);

  expect(game).toMatchObject({ score: 1, offcut: expectedOffcut });
  expect(game.floors.at(-1)).toEqual(expectedFloor);
});

test('a block within the tolerance keeps its width and scores double', () => {
  const game = playOffsets([6]);

  expect(game.score).toBe(2);
  expect(game.floors[1]).toEqual(game.floors[0]);
});

test('the third perfect drop in a row widens the tower', () => {
  const widths = playOffsets([30, 0, 0, 0]).floors.map((floor) => floor.width);

  expect(widths).toEqual([180, 150, 150, 150, 162]);
});

test('a block that misses the tower ends the game without a point', () => {
  expect(playOffsets([180])).toMatchObject({ isOver: true, score: 0 });
});

test('no floor is empty or wider than the base', () => {
  const property = fc.property(fc.array(fc.integer({ min: -40, max: 40 })), (offsets) => {
    for (const { width } of playOffsets(offsets).floors) {
      expect(width).toBeGreaterThan(0);
      expect(width).toBeLessThanOrEqual(180);
    }
  });

  fc.assert(property, { seed: 1 });
});

test('consecutive blocks start at opposite sides', () => {
  expect([getSliderLeft(1, 180, 0), getSliderLeft(2, 180, 0)]).toEqual([-40, 180]);
});

test('a block slides faster on a higher tower', () => {
  expect(getSliderLeft(11, 180, 500)).toBeGreaterThan(getSliderLeft(1, 180, 500));
});
