import { and, eq, gte } from 'drizzle-orm';
import { param, prepareQuery } from '../../shared/db/queries.js';
import { usageDays } from './usage.schema.js';

export const selectUsageDays = prepareQuery((db) =>
  db
    .select()
    .from(usageDays)
    .where(
      and(
        eq(usageDays.subscriptionId, param('subscriptionId')),
        gte(usageDays.date, param('firstDate')),
      ),
    ),
);
