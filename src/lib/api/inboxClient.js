import { api } from './apiClient';

/** @returns {Promise<{items: import('./apiClient').Schemas['InboxEntry'][], nextCursor?: string}>} */
export const fetchInboxPage = (cursor) => api.get('/inbox', { params: { cursor } });

/** Marks the entry and all earlier ones. */
export const markInboxRead = (lastEntryId) => api.post('/inbox/read', { lastEntryId });
