import { api } from './apiClient';

/** @typedef {import('./apiClient').Schemas['SimOrder']} SimOrder */

export const SIM_ORDERS_PATH = '/sim-orders';

const buildOrderPath = (id) => `${SIM_ORDERS_PATH}/${encodeURIComponent(id)}`;

/** @returns {Promise<{items: SimOrder[], nextCursor?: string}>} */
export const fetchSimOrders = (cursor) => api.get(SIM_ORDERS_PATH, { params: { cursor } });

/** @returns {Promise<SimOrder>} */
export const fetchSimOrder = (id) => api.get(buildOrderPath(id));

/** @returns {Promise<SimOrder>} */
export const cancelSimOrder = (id) => api.post(`${buildOrderPath(id)}/cancel`);

/** @returns {Promise<{items: import('./apiClient').Schemas['Region'][]}>} */
export const fetchDeliveryAreas = () => api.get('/delivery-areas');
