import * as fc from 'fast-check';
import { STAGE_WIDTH } from '../stageSize';
import {
  BALL_RADIUS,
  advanceChinloneGame,
  createChinloneGame,
  getChinloneScore,
  kickBall,
} from './chinloneRules';

/** The random value that adds no drift to a kick. */
const NO_DRIFT = 0.5;

const NEW_GAME = createChinloneGame(0);

const kickWithOffset = (game, offsetX) =>
  kickBall(game, { x: game.ball.x + offsetX, y: game.ball.y }, NO_DRIFT);

function advanceFrames(game, frameCount, frameMs = 20) {
  let current = game;
  for (let frame = 0; frame < frameCount; frame += 1)
    current = advanceChinloneGame(current, frameMs, 0);
  return current;
}

test('the ball waits for the first kick', () => {
  expect(advanceFrames(NEW_GAME, 100)).toEqual(NEW_GAME);
});

test('a kick scores a point and sends the ball up and away from the tap', () => {
  const game = advanceFrames(kickWithOffset(NEW_GAME, -20), 5);

  expect(getChinloneScore(game)).toBe(1);
  expect(game.ball.y).toBeLessThan(NEW_GAME.ball.y);
  expect(game.ball.x).toBeGreaterThan(NEW_GAME.ball.x);
});

test('a tap out of reach does nothing', () => {
  expect(kickWithOffset(NEW_GAME, 63)).toBe(NEW_GAME);
});

test('a second tap right after a kick does not score', () => {
  expect(kickWithOffset(kickWithOffset(NEW_GAME, 0), 0).kickCount).toBe(1);
});

test('a dropped ball costs one life and waits again', () => {
  const game = advanceFrames(kickWithOffset(NEW_GAME, 0), 300);

  expect(game).toMatchObject({ lifeCount: 2, isBallWaiting: true });
});

test('no kick counts after the last life', () => {
  expect(kickWithOffset({ ...NEW_GAME, lifeCount: 0 }, 0).kickCount).toBe(0);
});

test('a flower scores 3 points once and moves away', () => {
  const flowerAboveBall = { x: NEW_GAME.ball.x, y: 150 };

  const game = advanceFrames(kickWithOffset({ ...NEW_GAME, flower: flowerAboveBall }, 0), 300);

  expect(getChinloneScore(game)).toBe(4);
});

test('the flight is the same at 20 and at 100 frames a second', () => {
  const game = kickWithOffset(NEW_GAME, 10);

  expect(advanceFrames(game, 20, 50).ball.y).toBeCloseTo(advanceFrames(game, 100, 10).ball.y);
});

test('the ball stays between the walls', () => {
  const property = fc.property(
    fc.integer({ min: -62, max: 62 }),
    fc.nat(100),
    (offset, frameCount) => {
      const { x } = advanceFrames(kickWithOffset(NEW_GAME, offset), frameCount).ball;
      expect(Math.abs(x - STAGE_WIDTH / 2)).toBeLessThanOrEqual(STAGE_WIDTH / 2 - BALL_RADIUS);
    },
  );

  fc.assert(property, { seed: 1 });
});
