import { normalizeNumberPattern } from '../../contract/number-pattern.js';
import { PAGE_SIZE } from '../../shared/http/paging.js';
import { isOnNet } from '../operators/operators.service.js';
import { findActiveSubscription } from '../subscriptions/subscriptions.service.js';
import { numberErrors } from './numbers.errors.js';
import * as repository from './numbers.repository.js';

const QUERY_BY_MATCH_TYPE = {
  ending: repository.selectFreeNumbersEnding,
  beginning: repository.selectFreeNumbersBeginning,
  containing: repository.selectFreeNumbersContaining,
};

/** Resolves to one page of the free numbers that match. An empty pattern matches every number. */
export async function searchNumbers(context, { matchType, pattern: typedPattern, cursor }) {
  const pattern = normalizeNumberPattern(matchType, typedPattern);
  if (!/^\d*$/.test(pattern)) return { items: [] };

  const rows = await QUERY_BY_MATCH_TYPE[matchType](context.db, {
    pattern,
    cursor,
    now: context.clock.now(),
    limit: PAGE_SIZE + 1,
  });
  return {
    items: rows.slice(0, PAGE_SIZE).map(({ msisdn }) => ({ msisdn })),
    nextCursor: rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1].cursor : undefined,
  };
}

/** Skips numbers that have a subscription, so that an old file cannot put them on sale again. */
export async function saveNumbers(context, rows) {
  const rowIndex = rows.findIndex(({ msisdn }) => !isOnNet(context, msisdn));
  if (rowIndex >= 0) {
    const { msisdn } = rows[rowIndex];
    throw numberErrors.INVENTORY_NUMBER_OFF_NET({ rowIndex, column: 'msisdn', msisdn });
  }

  const subscriptions = await Promise.all(
    rows.map(({ msisdn }) => findActiveSubscription(context, msisdn)),
  );
  const unusedRows = rows.filter((row, index) => !subscriptions[index]);
  await repository.upsertNumbers(context.db, unusedRows);
}

export function removeFromInventory(context, msisdn) {
  return repository.deleteNumber(context.db, msisdn);
}
