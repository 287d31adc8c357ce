import express from 'express';
import { LANGUAGES } from '../i18n/languages.js';
import { authenticateRequest } from './access.js';
import { buildPaymentRequest } from './idempotency.js';
import { parseInput } from './validation.js';

const DEFAULT_BODY_LIMIT = '100kb';

/**
 * @typedef {object} Route One definition serves the router and the OpenAPI document.
 * @property {'get'|'post'|'put'|'patch'|'delete'} method
 * @property {string} path OpenAPI form, such as `/transactions/{id}`.
 * @property {string} summary
 * @property {'public'|'optional'|'subscriber'|'admin'|'agent'|'network'} access
 * @property {boolean} [isPayment] Requires Idempotency-Key and passes `payment` to `handle`.
 * @property {object} [params] zod schema, as are `query`, `body` and `response`.
 * @property {string} [bodyLimit]
 * @property {object} [response] Without it, the route answers 204.
 * @property {Function} handle `(context, {actor, params, query, body, payment, language, ip})`
 */

export const getLanguage = (request) => request.acceptsLanguages(LANGUAGES) || LANGUAGES[0];

function readInput(context, route, request, actor) {
  const input = {
    actor,
    params: route.params && parseInput(route.params, request.params, 'params'),
    query: route.query && parseInput(route.query, request.query, 'query'),
    body: route.body && parseInput(route.body, request.body ?? {}, 'body'),
    get language() {
      return getLanguage(request);
    },
    get ip() {
      return request.ip;
    },
  };
  if (route.isPayment) input.payment = buildPaymentRequest(context, route, request, input);
  return input;
}

function buildHandlers(context, authenticators, route) {
  async function authenticate(request, response, next) {
    response.locals.actor = await authenticateRequest(
      context,
      authenticators,
      route.access,
      request,
    );
    next();
  }

  async function respond(request, response) {
    const input = readInput(context, route, request, response.locals.actor);
    const result = await route.handle(context, input);
    response.set('Cache-Control', 'no-store');
    if (route.response) response.json(result);
    else response.status(204).end();
  }

  const bodyParsers = route.body
    ? [express.json({ limit: route.bodyLimit ?? DEFAULT_BODY_LIMIT })]
    : [];
  return [authenticate, ...bodyParsers, respond];
}

/** @param {Route[]} routes */
export function createRouter(context, authenticators, routes) {
  const router = express.Router({ caseSensitive: true });
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, buildHandlers(context, authenticators, route));
  }
  return router;
}
