import { api } from './apiClient';

/** @typedef {import('./apiClient').Schemas} Schemas */

export const SPIN_PATH = '/games/spin';

/** @returns {Promise<Schemas['GemHunt']>} */
export const fetchGemHunt = () => api.get('/games/gem-hunt');

/** @returns {Promise<Schemas['GemAttempt']>} */
export const openGemAttempt = (level) => api.post('/games/gem-hunt/attempts', { level });

/** @returns {Promise<Schemas['GemAttempt']>} */
export const digGemCell = (attemptId, cellIndex) =>
  api.post(`/games/gem-hunt/attempts/${attemptId}/digs`, { cellIndex });

/** @returns {Promise<Schemas['CoinStatus']>} */
export const fetchCoins = () => api.get('/games/coins');

/** @returns {Promise<Schemas['CoinStatus']>} */
export const claimCoinGrant = () => api.post('/games/coins/grants');

/** @returns {Promise<{items: Schemas['CoinEntry'][], nextCursor?: string}>} */
export const fetchCoinEntries = (cursor) => api.get('/games/coins/entries', { params: { cursor } });

/** @returns {Promise<Schemas['Arcade']>} */
export const fetchArcade = () => api.get('/games/arcade');

/** @returns {Promise<Schemas['ArcadePlay']>} */
export const openArcadePlay = (gameId) => api.post('/games/arcade/plays', { gameId });

/** @returns {Promise<Schemas['ArcadePlay']>} */
export const settleArcadePlay = (playId, score) =>
  api.post(`/games/arcade/plays/${playId}/settle`, { score });

/** @returns {Promise<Schemas['Wheel']>} */
export const fetchWheel = () => api.get('/games/wheel');
