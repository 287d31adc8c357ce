import { shuffleItems } from '../../../lib/shuffleItems';

export const MOTIFS = [
  'pagoda',
  'parasol',
  'lotus',
  'owl',
  'tea',
  'fish',
  'lantern',
  'mango',
  'boat',
  'drum',
];

export const START_TIME_MS = 60_000;

const BOARD_BONUS_MS = 20_000;
const MATCH_POINTS = 10;
const STREAK_POINTS = 5;
const MAX_STREAK_POINTS = 20;

/** The last size repeats. */
const BOARD_SIZES = [
  { columnCount: 3, rowCount: 4 },
  { columnCount: 4, rowCount: 4 },
  { columnCount: 4, rowCount: 5 },
];

function dealBoard(boardIndex, getRandom) {
  const size = BOARD_SIZES[Math.min(boardIndex, BOARD_SIZES.length - 1)];
  const motifs = shuffleItems(MOTIFS, getRandom).slice(0, (size.columnCount * size.rowCount) / 2);
  const cards = shuffleItems([...motifs, ...motifs], getRandom);
  return { boardIndex, ...size, cards, openIndexes: [], matchedIndexes: [] };
}

/** `getRandom` returns a number from 0 up to 1, as Math.random does. */
export function createPairsGame(getRandom) {
  return { ...dealBoard(0, getRandom), score: 0, streak: 0 };
}

export const dealNextBoard = (game, getRandom) => ({
  ...game,
  ...dealBoard(game.boardIndex + 1, getRandom),
});

export const hasMismatch = (game) => game.openIndexes.length === 2;

export const isBoardCleared = (game) => game.matchedIndexes.length === game.cards.length;

export const hideMismatch = (game) => (hasMismatch(game) ? { ...game, openIndexes: [] } : game);

/** Turns a card face up. A visible mismatch is hidden first, so that a player never has to wait. */
export function flipCard(previousGame, cardIndex) {
  const game = hideMismatch(previousGame);
  const [openIndex] = game.openIndexes;
  if (cardIndex === openIndex || game.matchedIndexes.includes(cardIndex)) return game;
  if (openIndex === undefined) return { ...game, openIndexes: [cardIndex] };
  if (game.cards[openIndex] !== game.cards[cardIndex]) {
    return { ...game, openIndexes: [openIndex, cardIndex], streak: 0 };
  }
  return {
    ...game,
    openIndexes: [],
    matchedIndexes: [...game.matchedIndexes, openIndex, cardIndex],
    score: game.score + MATCH_POINTS + Math.min(game.streak * STREAK_POINTS, MAX_STREAK_POINTS),
    streak: game.streak + 1,
  };
}

export function subtractTime(remainingMs, deltaMs) {
  'worklet';
  return Math.max(0, remainingMs - deltaMs);
}

export const addBoardBonus = (remainingMs) => Math.min(START_TIME_MS, remainingMs + BOARD_BONUS_MS);
