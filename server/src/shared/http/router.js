import express from 'express';
import { LANGUAGES } from '../i18n/languages.js';
import { authenticateRequest, isStaffWrite } from './access.js';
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
 * @property {boolean} [hasCsvBody] Passes the body to `handle` as a Buffer.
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
  if (route.hasCsvBody) input.body = request.body ?? Buffer.alloc(0);
  if (route.isPayment) input.payment = buildPaymentRequest(context, route, request, input);
  return input;
}

function buildBodyParsers({ body, hasCsvBody, bodyLimit: limit = DEFAULT_BODY_LIMIT }) {
  if (hasCsvBody) return [express.raw({ limit, type: () => true })];
  return body ? [express.json({ limit })] : [];
}

function describeStaffWrite(route, { actor, params, query, body, payment }, requestId) {
  const action = `${route.method.toUpperCase()} ${route.path}`;
  return { actor, action, requestId, input: { params, query, body, transactionId: payment?.id } };
}

function buildHandlers(context, { runAudited, ...authenticators }, route) {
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
    const handle = () => route.handle(context, input);
    const result = await (isStaffWrite(route)
      ? runAudited(context, describeStaffWrite(route, input, response.locals.requestId), handle)
      : handle());
    response.set('Cache-Control', 'no-store');
    if (route.response) response.json(result);
    else response.status(204).end();
  }

  return [authenticate, ...buildBodyParsers(route), respond];
}

/**
 * @param {{findSubscriberActor: Function, findStaffActor: Function, runAudited: Function}} services
 * @param {Route[]} routes
 */
export function createRouter(context, services, routes) {
  const router = express.Router({ caseSensitive: true });
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, buildHandlers(context, services, route));
  }
  return router;
}
