import { addDays } from '../../contract/myanmar-time.js';
import { runTransaction } from '../../shared/db/database.js';
import { PAGE_SIZE } from '../../shared/http/paging.js';
import { queueSubscriberSms } from '../sms/sms.service.js';
import * as repository from './inbox.repository.js';

const RETENTION_DAYS = 90;

/**
 * @typedef {object} InboxEntry
 * @property {string} subscriptionId
 * @property {string} type Selects the icon in the app, such as `lowData`.
 * @property {string} uniqueKey A subscription gets one entry for each `type` and `uniqueKey`.
 * @property {string} link From buildScreenLink.
 * @property {{en: string, my: string}} title
 * @property {{en: string, my: string}} body
 */

/**
 * Resolves to true if the entry is new.
 * @param {InboxEntry} entry
 */
export function addInboxEntry(context, { title, body, ...entry }) {
  return repository.insertEntry(context.db, {
    ...entry,
    title: title.en,
    titleMy: title.my,
    body: body.en,
    bodyMy: body.my,
    createdAt: context.clock.now(),
  });
}

/**
 * Adds an entry and, if it is new, also sends its body by SMS.
 * @param {InboxEntry} entry
 */
export function addInboxEntryWithSms(context, entry) {
  return runTransaction(context, async (context) => {
    const isNew = await addInboxEntry(context, entry);
    if (isNew) await queueSubscriberSms(context, entry.subscriptionId, entry.body);
  });
}

/** Lists the rows of one page for buildPage, newest first. */
export function listInboxEntries(context, subscriptionId, cursor) {
  return repository.selectEntries(context.db, { subscriptionId, cursor, limit: PAGE_SIZE + 1 });
}

export async function countUnreadEntries(context, subscriptionId) {
  return (await repository.selectUnreadCount(context.db, subscriptionId))?.unreadCount ?? 0;
}

/** An entry that arrived after `lastEntryId` stays unread. */
export function markEntriesRead(context, subscriptionId, lastEntryId) {
  return repository.updateEntriesAsRead(context.db, subscriptionId, lastEntryId);
}

export function eraseInbox(context, subscriptionId) {
  return repository.deleteSubscriptionEntries(context.db, subscriptionId);
}

export function pruneInboxEntries(context) {
  return repository.deleteEntriesBefore(context.db, addDays(context.clock.now(), -RETENTION_DAYS));
}
