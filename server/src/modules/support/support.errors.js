import { defineErrors } from '../../shared/errors.js';

export const supportErrors = defineErrors({
  TRANSACTION_NOT_REVERSIBLE: {
    status: 409,
    technical: ({ id, reason }) => `Transaction ${id} cannot be reversed: ${reason}`,
  },
});
