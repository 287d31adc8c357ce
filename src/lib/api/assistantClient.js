import { api } from './apiClient';

/** @returns {Promise<{items: import('./apiClient').Schemas['AssistantMessage'][]}>} */
export const fetchGreeting = () => api.get('/assistant/greeting');

/**
 * @param {{msisdn: string, text?: string, topic?: string}} question
 * @returns {Promise<import('./apiClient').Schemas['AssistantMessage']>}
 */
export const askAssistant = (question) => api.post('/assistant/questions', question);
