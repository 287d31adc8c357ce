import { countSteps, listCandidateCells } from '../src/contract/gem-grid.js';

/** Finds a dig after which each possible answer can be won with the digs that then remain. */
function findWinningDig(layout, candidateCells, digCount) {
  if (digCount === 0) return undefined;
  if (candidateCells.length === 1) return candidateCells[0];

  return listCandidateCells(layout).find((cellIndex) => {
    const getStepCount = (candidate) => countSteps(layout.columnCount, cellIndex, candidate);
    const missStepCounts = [...new Set(candidateCells.map(getStepCount))].filter(Boolean);
    return missStepCounts.every((stepCount) => {
      const remainingCells = candidateCells.filter((cell) => getStepCount(cell) === stepCount);
      return (
        remainingCells.length < candidateCells.length &&
        findWinningDig(layout, remainingCells, digCount - 1) !== undefined
      );
    });
  });
}

/** Chooses the next cell of a GemAttempt from what a player sees. Undefined if a win needs luck. */
export function chooseDig(attempt) {
  const candidateCells = listCandidateCells(attempt, attempt.digs);
  return findWinningDig(attempt, candidateCells, attempt.digLimit - attempt.digs.length);
}
