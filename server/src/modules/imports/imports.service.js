import { runTransaction } from '../../shared/db/database.js';
import { collectMap } from '../../shared/modules.js';
import { createRowError } from './imports.errors.js';
import * as repository from './imports.repository.js';
import { parseRows } from './row-validation.js';

/**
 * @typedef {object} ImportKind An entry of a manifest's `imports`.
 * @property {object} rowSchema A zod object: its keys are the columns, its inputs the cell strings.
 * @property {string} keyField The column that identifies a row.
 * @property {Function} saveRows `(context, rows)`: upserts. To refuse a row, it throws an ApiError
 *   whose details have `rowIndex` and `column`.
 */

export const listImportKinds = (modules) => Object.keys(collectMap(modules, 'imports')).sort();

async function saveEntries(context, { saveRows }, entries) {
  try {
    await saveRows(
      context,
      entries.map(({ data }) => data),
    );
  } catch (error) {
    const { rowIndex, column } = error.details ?? {};
    if (rowIndex === undefined) throw error;
    throw createRowError({ row: entries[rowIndex].row, column, message: error.message });
  }
}

/** Saves every row of the CSV `file` (a Buffer), or none. A dry run does the same and rolls back. */
export async function importFile(context, { kind, file, isDryRun }) {
  const importKind = collectMap(context.modules, 'imports')[kind];
  const entries = await parseRows(file, importKind);

  await runTransaction(context, async (context) => {
    await repository.lockImportKind(context.db, kind);
    const save = () => saveEntries(context, importKind, entries);
    await (isDryRun ? repository.runAndRollBack(context.db, save) : save());
  });
  return { importedCount: entries.length, isDryRun };
}
