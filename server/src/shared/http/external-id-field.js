import { z } from 'zod';

/** An id that the operator assigns in an import, such as `MMR013001`. */
export const externalIdField = () =>
  z.string().regex(/^[\w-]{1,64}$/, 'must have 1 to 64 letters, digits, dashes or underscores');
