import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { CsvError, parse } from 'csv-parse';
import { readHeader } from './csv-header.js';
import { createRowError, importErrors } from './imports.errors.js';

const CHUNK_BYTE_COUNT = 16_384;
const MAX_ROW_LENGTH = 100_000;

function decodeFile(file) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(file);
  } catch {
    throw importErrors.IMPORT_NOT_UTF8();
  }
}

/** Yields to the event loop between chunks, so that a large file does not delay other requests. */
async function* splitIntoChunks(file) {
  for (let offset = 0; offset < file.length; offset += CHUNK_BYTE_COUNT) {
    yield file.subarray(offset, offset + CHUNK_BYTE_COUNT);
    await setImmediate();
  }
}

function toRecord(row, cells, columnNames) {
  const filledCells = cells
    .map((cell, index) => ({ name: columnNames[index], text: cell.trim() }))
    .filter(({ text }) => text !== '');
  const blankValues = columnNames.filter(Boolean).map((name) => [name, undefined]);
  const values = filledCells.filter(({ name }) => name).map(({ name, text }) => [name, text]);
  return {
    row,
    values: Object.fromEntries([...blankValues, ...values]),
    isEmpty: filledCells.length === 0,
    hasCellWithoutColumn: values.length < filledCells.length,
  };
}

/**
 * Yields `{row, values, hasCellWithoutColumn}` for each non-empty row below the header. `row` is
 * the number that a spreadsheet shows; `values` maps a column name to its trimmed text or undefined.
 */
export async function* readRecords(file, columns) {
  const header = readHeader(decodeFile(file), columns);
  const parser = parse({
    bom: true,
    delimiter: header.delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    trim: true,
    max_record_size: MAX_ROW_LENGTH,
  });

  let row = 0;
  try {
    for await (const cells of Readable.from(splitIntoChunks(file)).pipe(parser)) {
      row += 1;
      const record = toRecord(row, cells, header.columnNames);
      if (row > header.row && !record.isEmpty) yield record;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const message = `the row is not valid CSV (${error.code}). Check its quotation marks.`;
    throw createRowError({ row: error.records + 1, message });
  }
}
