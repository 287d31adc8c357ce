import { z } from 'zod';
import { integerField, timeField } from '../../shared/http/fields.js';
import { cursorField } from '../../shared/http/paging.js';

export const inboxQuery = z.strictObject({ cursor: cursorField() });

export const markReadBody = z.strictObject({
  lastEntryId: integerField({ min: 1, max: Number.MAX_SAFE_INTEGER }),
});

export const inboxEntryDto = z
  .object({
    id: z.string(),
    type: z.string(),
    link: z.string(),
    title: z.string(),
    titleMy: z.string(),
    body: z.string(),
    bodyMy: z.string(),
    isRead: z.boolean(),
    createdAt: timeField(),
  })
  .meta({ id: 'InboxEntry' });

export function presentInboxEntry(entry) {
  const { sequence, type, link, title, titleMy, body, bodyMy, isRead, createdAt } = entry;
  return { id: String(sequence), type, link, title, titleMy, body, bodyMy, isRead, createdAt };
}
