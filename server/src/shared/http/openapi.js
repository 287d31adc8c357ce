import { OpenAPIRegistry, OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { ROLES_BY_ACCESS } from './access.js';
import { idempotencyHeaders } from './idempotency.js';

const errorDto = z
  .looseObject({ code: z.string(), message: z.string(), retryAfter: z.int().optional() })
  .meta({ id: 'Error' });

const toJsonContent = (schema) => ({ 'application/json': { schema } });

function describeSecurity(access) {
  if (access === 'public') return [];
  if (access === 'optional') return [{}, { sessionToken: [] }];
  return [ROLES_BY_ACCESS[access] ? { apiKey: [] } : { sessionToken: [] }];
}

function describeBody({ body, hasCsvBody }) {
  if (hasCsvBody) return { required: true, content: { 'text/csv': { schema: z.string() } } };
  return body && { required: true, content: toJsonContent(body) };
}

function describeRoute(route) {
  const roles = ROLES_BY_ACCESS[route.access];
  const success = route.response
    ? { 200: { description: 'Success', content: toJsonContent(route.response) } }
    : { 204: { description: 'Success' } };
  return {
    method: route.method,
    path: route.path,
    summary: route.summary,
    description: roles && `Roles: ${roles.join(', ')}.`,
    tags: [route.path.split('/')[1]],
    security: describeSecurity(route.access),
    request: {
      params: route.params,
      query: route.query,
      headers: route.isPayment ? idempotencyHeaders : undefined,
      body: describeBody(route),
    },
    responses: { ...success, default: { description: 'Error', content: toJsonContent(errorDto) } },
  };
}

export function buildOpenApiDocument(routes) {
  const registry = new OpenAPIRegistry();
  for (const name of ['sessionToken', 'apiKey']) {
    registry.registerComponent('securitySchemes', name, { type: 'http', scheme: 'bearer' });
  }
  for (const route of routes) registry.registerPath(describeRoute(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Seinpan API', version: '1.0.0' },
  });
}
