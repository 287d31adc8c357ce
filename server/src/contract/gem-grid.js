/** Counts the horizontal and vertical steps between two cells, which are indexed row by row. */
export function countSteps(columnCount, fromIndex, toIndex) {
  const columnSteps = Math.abs((fromIndex % columnCount) - (toIndex % columnCount));
  const rowSteps = Math.abs(
    Math.floor(fromIndex / columnCount) - Math.floor(toIndex / columnCount),
  );
  return columnSteps + rowSteps;
}

/** Lists the cells that are not rock and agree with each of `digs` (`{cellIndex, stepCount}`). */
export function listCandidateCells({ columnCount, rowCount, rockCells }, digs = []) {
  return Array.from({ length: columnCount * rowCount }, (_, index) => index).filter(
    (index) =>
      !rockCells.includes(index) &&
      digs.every((dig) => countSteps(columnCount, dig.cellIndex, index) === dig.stepCount),
  );
}
