import { STAGE_HEIGHT, STAGE_WIDTH } from '../stageSize';

export const BALL_RADIUS = 30;
export const FLOWER_RADIUS = 18;
export const GROUND_Y = STAGE_HEIGHT - 36;
export const LIFE_COUNT = 3;

/** Larger than the ball, because a finger hides its target. */
const KICK_RADIUS = 62;
const KICK_HEIGHT = 210;
/** Horizontal speed per unit between the tap and the ball's center. */
const KICK_STEERING = 4;
const KICK_DRIFT = 70;
const WALL_RESTITUTION = 0.8;
const FLOWER_POINTS = 3;
const GRAVITY = { start: 520, perKick: 22, max: 1500 };
const WAITING_BALL = { x: STAGE_WIDTH / 2, y: 300, speedX: 0, speedY: 0, angle: 0 };

function getGravity(kickCount) {
  'worklet';
  return Math.min(GRAVITY.max, GRAVITY.start + GRAVITY.perKick * kickCount);
}

function getKickSpeed(kickCount) {
  'worklet';
  return Math.sqrt(2 * getGravity(kickCount) * KICK_HEIGHT);
}

/** Places a flower in the half of the stage that `ballX` is not in. */
function placeFlower(ballX, random) {
  'worklet';
  const sideX = 40 + random * 80;
  return { x: ballX < STAGE_WIDTH / 2 ? STAGE_WIDTH - sideX : sideX, y: 170 - random * 80 };
}

/** Each `random` in this module is a number from 0 up to 1. */
export function createChinloneGame(random) {
  return {
    ball: WAITING_BALL,
    isBallWaiting: true,
    flower: placeFlower(WAITING_BALL.x, random),
    kickCount: 0,
    flowerCount: 0,
    lifeCount: LIFE_COUNT,
  };
}

export function getChinloneScore(game) {
  'worklet';
  return game.kickCount + FLOWER_POINTS * game.flowerCount;
}

/** Kicks the ball away from `tap`. A miss, or a tap right after a kick, changes nothing. */
export function kickBall(game, tap, random) {
  'worklet';
  const { ball, kickCount } = game;
  const kickSpeed = getKickSpeed(kickCount);
  const isInReach = Math.hypot(ball.x - tap.x, ball.y - tap.y) <= KICK_RADIUS;
  if (!isInReach || ball.speedY < -kickSpeed / 2 || game.lifeCount === 0) return game;

  const speedX = (ball.x - tap.x) * KICK_STEERING + (2 * random - 1) * KICK_DRIFT;
  return {
    ...game,
    ball: { ...ball, speedX, speedY: -getKickSpeed(kickCount + 1) },
    isBallWaiting: false,
    kickCount: kickCount + 1,
  };
}

function moveBall(ball, gravity, seconds) {
  'worklet';
  const freeX = ball.x + ball.speedX * seconds;
  const x = Math.min(Math.max(freeX, BALL_RADIUS), STAGE_WIDTH - BALL_RADIUS);
  return {
    x,
    y: ball.y + ball.speedY * seconds + (gravity * seconds ** 2) / 2,
    speedX: x === freeX ? ball.speedX : -ball.speedX * WALL_RESTITUTION,
    speedY: ball.speedY + gravity * seconds,
    angle: ball.angle + (ball.speedX * seconds) / BALL_RADIUS,
  };
}

export function advanceChinloneGame(game, deltaMs, random) {
  'worklet';
  if (game.isBallWaiting) return game;

  const ball = moveBall(game.ball, getGravity(game.kickCount), deltaMs / 1000);
  if (ball.y + BALL_RADIUS >= GROUND_Y) {
    return { ...game, ball: WAITING_BALL, isBallWaiting: true, lifeCount: game.lifeCount - 1 };
  }
  const flowerDistance = Math.hypot(ball.x - game.flower.x, ball.y - game.flower.y);
  if (flowerDistance > BALL_RADIUS + FLOWER_RADIUS) return { ...game, ball };
  return { ...game, ball, flower: placeFlower(ball.x, random), flowerCount: game.flowerCount + 1 };
}
