import { describeValue } from '../../shared/http/validation.js';
import { readRecords } from './csv-records.js';
import { createRowError, importErrors } from './imports.errors.js';

const MAX_ERROR_COUNT = 50;
const LOST_CHARACTERS = /\?{3}|\ufffd/;

function listColumns(rowSchema) {
  return Object.entries(rowSchema.shape).map(([name, field]) => ({
    name,
    isRequired: !field.safeParse(undefined).success,
  }));
}

function describeIssue({ path: [column], code, message }, values) {
  const isMissing = column !== undefined && values[column] === undefined && code !== 'custom';
  const reason = isMissing ? 'must not be empty' : `${message}${describeValue(values[column])}`;
  return { column, message: reason };
}

/** Returns `{data}` or `{problems: [{column?, message}]}`. */
function parseRecord(rowSchema, { values, hasCellWithoutColumn }) {
  if (hasCellWithoutColumn) {
    const message =
      'a cell has no column in the header. Quote a value that contains the separator.';
    return { problems: [{ message }] };
  }
  // A spreadsheet that saves in a legacy encoding writes "?" for each Myanmar character.
  const column = Object.keys(values).find((name) => LOST_CHARACTERS.test(values[name] ?? ''));
  if (column) {
    const message = `has characters lost to a wrong encoding${describeValue(values[column])}. Save the original as "CSV UTF-8".`;
    return { problems: [{ column, message }] };
  }
  const { data, error } = rowSchema.safeParse(values);
  return { data, problems: error?.issues.map((issue) => describeIssue(issue, values)) };
}

/** Resolves to the `[{row, data}]` of a CSV file, or throws with its first MAX_ERROR_COUNT errors. */
export async function parseRows(file, { rowSchema, keyField }) {
  const entryByKey = new Map();
  const errors = [];
  for await (const record of readRecords(file, listColumns(rowSchema))) {
    const { row } = record;
    const { data, problems } = parseRecord(rowSchema, record);
    if (problems) {
      errors.push(...problems.map((problem) => ({ row, ...problem })));
    } else if (entryByKey.has(data[keyField])) {
      const message = `repeats the key of row ${entryByKey.get(data[keyField]).row}${describeValue(data[keyField])}`;
      errors.push({ row, column: keyField, message });
    } else {
      entryByKey.set(data[keyField], { row, data });
    }
    if (errors.length >= MAX_ERROR_COUNT) break;
  }

  if (errors.length > 0) throw importErrors.IMPORT_INVALID({ errors });
  if (entryByKey.size === 0)
    throw createRowError({ row: 2, message: 'no row follows the header.' });
  return [...entryByKey.values()];
}
