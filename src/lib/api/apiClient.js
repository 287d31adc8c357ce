import { create } from 'axios';
import { i18n } from '../../i18n';
import { setIsOffline } from '../stores/connectivityStore';

const REQUEST_TIMEOUT_MS = 20_000;

/** @typedef {import('./schema').components['schemas']} Schemas */

/** The error of every failed request. `message` is ready to show. */
export class ApiError extends Error {
  constructor(response) {
    const details = response?.data?.code ? response.data : {};
    super(details.message ?? i18n.t(response ? 'common.serverError' : 'common.networkError'));
    this.code = details.code ?? (response ? 'SERVER_ERROR' : 'NETWORK_ERROR');
    this.status = response?.status;
    this.details = details;
    // Only the API's own 4xx proves that nothing happened. A proxy's error page proves nothing.
    this.isRefusal = Boolean(details.code) && response.status < 500;
  }
}

/** Resolves to the response body, or rejects with an ApiError. */
export const api = create({ timeout: REQUEST_TIMEOUT_MS });

let handleUnauthorized;

/** `requestOptions` are axios defaults, such as `baseURL`. */
export function configureApi(requestOptions, onUnauthorized) {
  Object.assign(api.defaults, requestOptions);
  handleUnauthorized = onUnauthorized;
}

export function setApiToken(token) {
  api.defaults.headers.common.Authorization = token ? `Bearer ${token}` : undefined;
}

/** Turns a path from a response, such as a media `url`, into an address on the API's host. */
export const toApiUrl = (path) => api.getUri({ url: path });

api.interceptors.request.use((config) => {
  config.headers.set('Accept-Language', i18n.language);
  return config;
});

api.interceptors.response.use(
  (response) => {
    setIsOffline(false);
    return response.data;
  },
  ({ response, config }) => {
    setIsOffline(!response);
    const error = new ApiError(response);
    const isCurrentSession =
      config?.headers.Authorization === api.defaults.headers.common.Authorization;
    if (error.code === 'UNAUTHENTICATED' && isCurrentSession) handleUnauthorized();
    throw error;
  },
);
