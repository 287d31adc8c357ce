import { defineErrors } from '../../shared/errors.js';

function formatError({ row, column, message }) {
  return `Row ${row}${column ? `, column ${column}` : ''}: ${message}`;
}

export const importErrors = defineErrors({
  IMPORT_NOT_UTF8: {
    status: 400,
    technical: 'The file is not UTF-8 text. Save it as "CSV UTF-8". Nothing was imported.',
  },
  IMPORT_INVALID: {
    status: 422,
    technical: ({ errors }) => ['Nothing was imported.', ...errors.map(formatError)].join('\n'),
  },
});

/** Builds the refusal of a file that has one error. */
export const createRowError = (error) => importErrors.IMPORT_INVALID({ errors: [error] });
