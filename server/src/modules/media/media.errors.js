import { defineErrors } from '../../shared/errors.js';

export const mediaErrors = defineErrors({
  MEDIA_FILE_MISSING: {
    status: 422,
    technical: ({ filePath }) => `MEDIA_DIRECTORY has no file "${filePath}". Copy it there first.`,
  },
});
