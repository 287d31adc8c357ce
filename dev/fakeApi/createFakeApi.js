import { AxiosError } from 'axios';
import { findOperation } from './contract';
import { DEFAULT_FIXTURES } from './fixtures';

const wait = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/**
 * An in-memory API behind an axios adapter. It has no business rules: a route answers with its
 * fixture, completed and checked against openapi.json. Routes are named like `GET /home`.
 */
export function createFakeApi() {
  const fixtures = { ...DEFAULT_FIXTURES };
  const faults = {};
  const requests = [];
  const contractErrors = [];

  function answerRequest(operation, request) {
    operation.checkRequest(request.body);
    const fixture = fixtures[operation.name];
    return operation.buildResponse(typeof fixture === 'function' ? fixture(request) : fixture);
  }

  async function handleRequest(config) {
    const operation = findOperation(config.method, config.url);
    const body = config.data ? JSON.parse(config.data) : undefined;
    const key = config.headers.get('Idempotency-Key');
    const request = {
      route: operation.name,
      params: operation.params,
      query: config.params,
      body,
      key,
    };
    requests.push(request);

    const { delayMs = 0, isUnreachable, response } = { ...faults['*'], ...faults[operation.name] };
    if (delayMs > 0) await wait(Math.min(delayMs, config.timeout));
    if (isUnreachable || delayMs >= config.timeout)
      throw new AxiosError('No response', undefined, config);
    if (response) throw new AxiosError('Error response', undefined, config, undefined, response);
    return { status: 200, data: answerRequest(operation, request), headers: {}, config };
  }

  const setFault = (route, fault) => (faults[route] = fault);

  return {
    contractErrors,
    adapter: (config) =>
      handleRequest(config).catch((error) => {
        if (!error.isAxiosError) contractErrors.push(error.message);
        throw error;
      }),
    listRequests: (route) => requests.filter((request) => request.route === route),
    /** `fixture` is a response body or a function of `{params, query, body, key}`. */
    respond(route, fixture) {
      fixtures[route] = fixture;
      delete faults[route];
    },
    // The switches. The route `*` stands for every route.
    delay: (route, delayMs) => setFault(route, { delayMs }),
    disconnect: (route) => setFault(route, { isUnreachable: true }),
    fail: (route, status = 500) => setFault(route, { response: { status, data: 'Server error' } }),
    refuse: (route, status, data) => setFault(route, { response: { status, data } }),
    lock(route, code, retryAfter) {
      this.refuse(route, 423, { code, message: 'Locked.', retryAfter });
    },
    recover: (route) => delete faults[route],
  };
}
