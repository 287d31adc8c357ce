import { api } from './apiClient';

/**
 * @param {{kind: 'video' | 'track', category?: string, search?: string, cursor?: string}} params
 * @returns {Promise<{items: import('./apiClient').Schemas['MediaItem'][], nextCursor?: string}>}
 */
export const fetchMedia = (params) => api.get('/media', { params });
