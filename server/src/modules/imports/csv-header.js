import { createRowError } from './imports.errors.js';

const DELIMITERS = [',', ';', '\t'];
const SEARCHED_LINE_COUNT = 20;
const SEARCHED_TEXT_LENGTH = 20_000;
const MAX_QUOTED_LENGTH = 40;

const toComparableName = (name) => name.toLowerCase().replace(/[\s_\-"\p{Cf}]/gu, '');

function findColumn(columns, cell) {
  return columns.find(({ name }) => toComparableName(name) === toComparableName(cell));
}

/** Returns `{row, delimiter, cells}` of the line, among the first, that names the most columns. */
function findHeaderLine(text, columns) {
  const lines = text.slice(0, SEARCHED_TEXT_LENGTH).split(/\r\n?|\n/, SEARCHED_LINE_COUNT);
  const candidates = lines.flatMap((line, index) =>
    DELIMITERS.map((delimiter) => {
      const cells = line.split(delimiter).map((cell) => cell.replaceAll('"', '').trim());
      const matchCount = cells.filter((cell) => findColumn(columns, cell)).length;
      return { row: index + 1, delimiter, cells, matchCount };
    }),
  );
  const [header] = candidates.toSorted((left, right) => right.matchCount - left.matchCount);
  const titleIndex = lines.slice(0, header.row - 1).findIndex((line) => /[^\s,;"]/.test(line));
  return { ...header, titleRow: titleIndex === -1 ? undefined : titleIndex + 1 };
}

function findHeaderProblem({ cells }, columnNames, columns) {
  const unknownCell = cells.find((cell, index) => cell !== '' && !columnNames[index]);
  if (unknownCell) return `"${unknownCell.slice(0, MAX_QUOTED_LENGTH)}" is not a known column`;

  const repeatedName = columnNames.find((name, index) => name && columnNames.indexOf(name) < index);
  if (repeatedName) return `the column ${repeatedName} occurs twice`;

  const missing = columns.find(({ name, isRequired }) => isRequired && !columnNames.includes(name));
  return missing && `the required column ${missing.name} is missing`;
}

/**
 * Matches the header of a CSV text to `columns` (`[{name, isRequired}]`), ignoring case and spaces.
 * Returns `{row, delimiter, columnNames}`; `columnNames` has undefined for a blank header cell.
 */
export function readHeader(text, columns) {
  const header = findHeaderLine(text, columns);
  const { row, delimiter, cells, matchCount, titleRow } = header;
  const columnList = `The columns are ${columns.map(({ name }) => name).join(', ')}.`;
  if (matchCount === 0) {
    const message = `no header was found in UTF-8 text separated by commas, semicolons or tabs. ${columnList}`;
    throw createRowError({ row: 1, message });
  }
  if (titleRow) {
    const message = `there is a title above the header, which is in row ${row}. Delete the rows above the header.`;
    throw createRowError({ row: titleRow, message });
  }

  const columnNames = cells.map((cell) => findColumn(columns, cell)?.name);
  const problem = findHeaderProblem(header, columnNames, columns);
  if (problem) throw createRowError({ row, message: `${problem}. ${columnList}` });
  return { row, delimiter, columnNames };
}
