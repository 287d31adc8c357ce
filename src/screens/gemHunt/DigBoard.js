import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from '../../components/ui';
import { listCandidateCells } from '../../lib/contract';
import { MIN_TARGET_SIZE, spacing } from '../../theme';
import { DigTile } from './DigTile';

/** Up to this level, the board dims each tile that the digs rule out, which teaches the game. */
export const LAST_GUIDED_LEVEL = 2;

const MAX_TILE_SIZE = 100;
/** The height of the safe areas, the header, the gem and the footer. */
const RESERVED_HEIGHT = 430;

const createRange = (length) => Array.from({ length }, (_, index) => index);

function useTileSize({ columnCount, rowCount }) {
  const { width, height } = useWindowDimensions();
  const fitTiles = (length, count) => Math.floor((length + spacing.xs) / count) - spacing.xs;
  const fittingSize = Math.min(
    MAX_TILE_SIZE,
    fitTiles(width - 2 * spacing.gutter, columnCount),
    fitTiles(height - RESERVED_HEIGHT, rowCount),
  );
  return Math.max(MIN_TARGET_SIZE, fittingSize);
}

/** Tapping soil digs it. Tapping a hole shows the tiles at that hole's distance. */
export function DigBoard({ attempt, diggingCell, onDig }) {
  const { level, gem, columnCount, rowCount, rockCells, digs, status } = attempt;
  const size = useTileSize(attempt);
  const [selectedCell, setSelectedCell] = useState(null);
  const selectedDigs = digs.filter((dig) => dig.cellIndex === selectedCell);
  const isGuided = level <= LAST_GUIDED_LEVEL && selectedCell === null;
  const litCells = listCandidateCells(
    attempt,
    isGuided && status === 'active' ? digs : selectedDigs,
  );

  function pressCell(cellIndex, isDug) {
    setSelectedCell(isDug && cellIndex !== selectedCell ? cellIndex : null);
    if (!isDug && status === 'active' && diggingCell === undefined) onDig(cellIndex);
  }

  function renderTile(rowIndex, columnIndex) {
    const cellIndex = rowIndex * columnCount + columnIndex;
    const stepCount = digs.find((dig) => dig.cellIndex === cellIndex)?.stepCount;
    return (
      <DigTile
        key={cellIndex}
        {...{ gem, cellIndex, size, stepCount }}
        row={rowIndex + 1}
        column={columnIndex + 1}
        isRock={rockCells.includes(cellIndex)}
        isDigging={cellIndex === diggingCell}
        isDimmed={!litCells.includes(cellIndex)}
        isSelected={cellIndex === selectedCell}
        onPress={() => pressCell(cellIndex, stepCount !== undefined)}
      />
    );
  }

  return (
    <Column gap="xs" align="center" justify="center" style={{ flexGrow: 1 }}>
      {createRange(rowCount).map((rowIndex) => (
        <Row key={rowIndex} gap="xs">
          {createRange(columnCount).map((columnIndex) => renderTile(rowIndex, columnIndex))}
        </Row>
      ))}
    </Column>
  );
}
