import { STAGE_WIDTH } from '../stageSize';

const BASE_WIDTH = 180;
const PERFECT_TOLERANCE = 6;
const PERFECT_POINTS = 2;
const REGROWTH_STREAK = 3;
const REGROWTH_WIDTH = 12;
/** How far a sliding block leaves the stage on each side. */
const OVERSHOOT = 40;
const SPEED_PER_SECOND = { start: 130, perFloor: 7, max: 340 };

export function createStackGame() {
  return {
    floors: [{ left: (STAGE_WIDTH - BASE_WIDTH) / 2, width: BASE_WIDTH }],
    offcut: null,
    perfectStreak: 0,
    score: 0,
    isOver: false,
  };
}

/** Locates the block that slides above `floorCount` floors. Each block starts at the other side. */
export function getSliderLeft(floorCount, width, elapsedMs) {
  'worklet';
  const { start, perFloor, max } = SPEED_PER_SECOND;
  const speed = Math.min(max, start + perFloor * (floorCount - 1));
  const range = STAGE_WIDTH - width + 2 * OVERSHOOT;
  const distance = (speed * elapsedMs) / 1000 + (floorCount % 2) * range;
  return Math.abs((distance % (2 * range)) - range) - OVERSHOOT;
}

export const getTopWidthPercent = (game) =>
  Math.ceil((100 * game.floors.at(-1).width) / BASE_WIDTH);

function placePerfectly(game, topFloor) {
  const perfectStreak = game.perfectStreak + 1;
  const growth =
    perfectStreak >= REGROWTH_STREAK ? Math.min(REGROWTH_WIDTH, BASE_WIDTH - topFloor.width) : 0;
  const floor = { left: topFloor.left - growth / 2, width: topFloor.width + growth };
  return {
    ...game,
    floors: [...game.floors, floor],
    offcut: null,
    perfectStreak,
    score: game.score + PERFECT_POINTS,
  };
}

/** Drops the sliding block at `left`. The part that overhangs the top floor becomes the offcut. */
export function dropBlock(game, left) {
  const topFloor = game.floors.at(-1);
  const overhang = Math.abs(left - topFloor.left);
  if (overhang <= PERFECT_TOLERANCE) return placePerfectly(game, topFloor);

  const floorIndex = game.floors.length;
  const direction = Math.sign(left - topFloor.left);
  if (overhang >= topFloor.width) {
    const offcut = { left, width: topFloor.width, floorIndex, direction };
    return { ...game, offcut, perfectStreak: 0, isOver: true };
  }
  const floor = { left: Math.max(left, topFloor.left), width: topFloor.width - overhang };
  const offcutLeft = direction > 0 ? floor.left + floor.width : left;
  return {
    ...game,
    floors: [...game.floors, floor],
    offcut: { left: offcutLeft, width: overhang, floorIndex, direction },
    perfectStreak: 0,
    score: game.score + 1,
  };
}
