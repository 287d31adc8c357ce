import { and, between, eq, gt, isNull, like, lte, or, sql } from 'drizzle-orm';
import { param, prepareQuery } from '../../shared/db/queries.js';
import { upsertRows } from '../../shared/db/upsert.js';
import { numberInventory } from './numbers.schema.js';

const { msisdn, digits, reversedDigits, holderSubscriptionId, holdExpiresAt, orderId } =
  numberInventory;

/** Appended to a prefix, gives the upper bound of the digit strings that start with it. */
const HIGHEST_DIGITS = '9999999999';
const MAX_SCANNED_PATTERN_LENGTH = 3;
const NO_HOLD = { holderSubscriptionId: null, holdExpiresAt: null };

const holdColumns = { msisdn, expiresAt: holdExpiresAt };
const isOnSale = sql`${numberInventory.isActive} and ${orderId} is null`;
const isFreeAt = (now) => and(isOnSale, or(isNull(holdExpiresAt), lte(holdExpiresAt, now)));
const isHeldBy = (subscriptionId, now) =>
  and(isOnSale, eq(holderSubscriptionId, subscriptionId), gt(holdExpiresAt, now));

function buildSearchQuery(db, { sortColumn, condition, cursor, now, limit }) {
  return db
    .select({ msisdn, cursor: sortColumn })
    .from(numberInventory)
    .where(and(condition, gt(sortColumn, cursor), isFreeAt(now)))
    .orderBy(sortColumn)
    .limit(limit);
}

/** A prefix is a range of the column's index, so a search reads only the rows that it returns. */
function preparePrefixQuery(sortColumn) {
  return prepareQuery((db) =>
    buildSearchQuery(db, {
      sortColumn,
      condition: between(sortColumn, param('prefix'), sql`${param('prefix')} || ${HIGHEST_DIGITS}`),
      cursor: param('cursor'),
      now: param('now'),
      limit: param('limit'),
    }),
  );
}

const selectByPrefix = preparePrefixQuery(digits);
const selectByReversedPrefix = preparePrefixQuery(reversedDigits);

export function selectFreeNumbersBeginning(db, { pattern, ...page }) {
  return selectByPrefix(db, { prefix: pattern, ...page });
}

export function selectFreeNumbersEnding(db, { pattern, ...page }) {
  return selectByReversedPrefix(db, { prefix: [...pattern].reverse().join(''), ...page });
}

/**
 * `pattern` holds digits only. A short pattern matches so often that a scan in `digits` order fills
 * a page early. A longer one uses the trigram index, which only `like` can.
 */
export function selectFreeNumbersContaining(db, { pattern, ...page }) {
  const condition =
    pattern.length <= MAX_SCANNED_PATTERN_LENGTH
      ? sql`strpos(${digits}, ${pattern}) > 0`
      : like(digits, `%${pattern}%`);
  return buildSearchQuery(db, { sortColumn: digits, condition, ...page });
}

export const selectHolds = prepareQuery((db) =>
  db
    .select(holdColumns)
    .from(numberInventory)
    .where(isHeldBy(param('subscriptionId'), param('now')))
    .orderBy(holdExpiresAt, msisdn),
);

/** Resolves to undefined if the number is not free. */
export async function updateFreeNumberAsHeld(db, hold, now) {
  const [row] = await db
    .update(numberInventory)
    .set({ holderSubscriptionId: hold.subscriptionId, holdExpiresAt: hold.expiresAt })
    .where(and(eq(msisdn, hold.msisdn), isFreeAt(now)))
    .returning(holdColumns);
  return row;
}

/** Resolves to undefined if the subscription has no such hold. */
export async function updateHeldNumberAsFree(db, hold, now) {
  const [row] = await db
    .update(numberInventory)
    .set(NO_HOLD)
    .where(and(eq(msisdn, hold.msisdn), isHeldBy(hold.subscriptionId, now)))
    .returning({ msisdn });
  return row;
}

export async function clearHolds(db, subscriptionId) {
  await db.update(numberInventory).set(NO_HOLD).where(eq(holderSubscriptionId, subscriptionId));
}

export async function updateOrderId(db, orderedMsisdn, id) {
  await db.update(numberInventory).set({ orderId: id }).where(eq(msisdn, orderedMsisdn));
}

export async function deleteNumber(db, provisionedMsisdn) {
  await db.delete(numberInventory).where(eq(msisdn, provisionedMsisdn));
}

export function upsertNumbers(db, rows) {
  return upsertRows(db, numberInventory, msisdn, rows);
}
