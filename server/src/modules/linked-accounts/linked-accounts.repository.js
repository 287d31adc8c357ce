import { matchesBatchKey, prepareBatchQuery } from '../../shared/db/queries.js';
import { linkedAccounts } from './linked-accounts.schema.js';

export const selectLinksByOwner = prepareBatchQuery('ownerUserId', (db) =>
  db
    .select()
    .from(linkedAccounts)
    .where(matchesBatchKey(linkedAccounts.ownerUserId))
    .orderBy(linkedAccounts.verifiedAt),
);
