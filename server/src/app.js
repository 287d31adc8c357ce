import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import swaggerUi from 'swagger-ui-express';
import { findStaffActor } from './modules/api-keys/api-keys.service.js';
import { runAudited } from './modules/audit/audit.service.js';
import { findSubscriberActor } from './modules/sessions/sessions.service.js';
import { createErrorHandler } from './shared/http/error-handler.js';
import { httpErrors } from './shared/http/http.errors.js';
import { buildOpenApiDocument } from './shared/http/openapi.js';
import { createRequestObserver } from './shared/http/request-observer.js';
import { createRouter } from './shared/http/router.js';
import { collectList } from './shared/modules.js';

export function createApp(context) {
  const routes = collectList(context.modules, 'routes');
  const openApiDocument = buildOpenApiDocument(routes);
  const app = express();

  app.set('trust proxy', context.config.TRUSTED_PROXIES);
  app.set('etag', false);
  app.use(createRequestObserver(context), helmet(), compression());
  app.use(createRouter(context, { findSubscriberActor, findStaffActor, runAudited }, routes));
  for (const [path, createHandler] of collectList(context.modules, 'mounts')) {
    app.use(path, createHandler(context));
  }
  app.get('/openapi.json', (request, response) => response.json(openApiDocument));
  app.use('/docs', swaggerUi.serve, swaggerUi.setup(openApiDocument));
  app.use((request, response, next) => next(httpErrors.NOT_FOUND()));
  app.use(createErrorHandler(context.logger));
  return app;
}
