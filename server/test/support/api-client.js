import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

/** Returns supertest requests that carry `token`. `pay` also adds an Idempotency-Key. */
export function createApiClient(url, token) {
  function startRequest(method, path) {
    const request = supertest(url)[method](path);
    return token ? request.auth(token, { type: 'bearer' }) : request;
  }

  return {
    get: (path, query = {}) => startRequest('get', path).query(query),
    post: (path, body) => startRequest('post', path).send(body),
    put: (path, body) => startRequest('put', path).send(body),
    patch: (path, body) => startRequest('patch', path).send(body),
    delete: (path, body) => startRequest('delete', path).send(body),
    importCsv: (kind, file, query = {}) =>
      startRequest('post', `/admin/imports/${kind}`).query(query).type('text/csv').send(file),
    pay: (path, body, key = randomUUID()) =>
      startRequest('post', path).set('Idempotency-Key', key).send(body),
  };
}
