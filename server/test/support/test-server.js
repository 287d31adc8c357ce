import { sql } from 'drizzle-orm';
import express from 'express';
import { middleware as createOpenApiValidator } from 'express-openapi-validator';
import { runOnce } from 'graphile-worker';
import { createDatabaseIfAbsent, dropDatabase } from '../../dev/databases.js';
import { SEINPAN_PACKS } from '../../dev/data/packs.js';
import { DEV_ENV } from '../../dev/env.js';
import { createSubscriber } from '../../dev/factories/subscribers.js';
import { createStandIns } from '../../dev/stand-ins/gateways.js';
import { createManualClock } from '../../dev/stand-ins/manual-clock.js';
import { createApp } from '../../src/app.js';
import { createApiKey } from '../../src/modules/api-keys/api-keys.service.js';
import { savePacks } from '../../src/modules/packs/catalog.service.js';
import { parseServerConfig } from '../../src/shared/config.js';
import { closeContext, createContext } from '../../src/shared/context.js';
import { startHttpServer } from '../../src/shared/http/listen.js';
import { buildOpenApiDocument } from '../../src/shared/http/openapi.js';
import { buildRunnerOptions } from '../../src/shared/jobs/runner.js';
import { createLogger } from '../../src/shared/logger.js';
import { collectList, collectMap, loadModules } from '../../src/shared/modules.js';
import { createApiClient } from './api-client.js';
import { generateDatabaseUrl } from './databases.js';

/** 09:30 in Myanmar. */
export const START_TIME = '2027-01-11T03:00:00.000Z';

/** Makes the validator check the JSON that clients receive, in which a Date is a string. */
function serializeBeforeValidation(request, response, next) {
  const sendJson = response.json.bind(response);
  response.json = (body) => sendJson(JSON.parse(JSON.stringify(body)));
  next();
}

/** A response that breaks the OpenAPI document becomes a 500. */
function createValidatedApp(context) {
  const validator = createOpenApiValidator({
    apiSpec: buildOpenApiDocument(collectList(context.modules, 'routes')),
    validateApiSpec: false,
    validateRequests: false,
    validateSecurity: false,
    validateResponses: true,
    ignoreUndocumented: true,
  });
  return express().use(validator, serializeBeforeValidation, createApp(context));
}

function writeLogLine(server, line) {
  server.logLines.push(line);
  const { msg, error } = JSON.parse(line);
  if (msg === 'Request failed') console.error(error.stack);
}

/**
 * Runs the API for one test file, on a database of its own that has the dev pack catalog. The clock
 * returns to START_TIME before each test. `env` overrides configuration variables.
 */
export function useTestServer(env = {}) {
  const clock = createManualClock(START_TIME);
  const standIns = createStandIns();
  let httpServer;

  const server = {
    ...standIns,
    clock,
    logLines: [],
    env: { ...DEV_ENV, DATABASE_URL: generateDatabaseUrl(), ...env },
    createClient: (token) => createApiClient(server.url, token),

    /** Resolves to the actor and its API client in one object. */
    async createSubscriber(options) {
      const actor = await createSubscriber(server.context, options);
      const client = server.createClient(actor.token);
      return {
        ...actor,
        ...client,
        getBalance: async () => (await client.get('/home')).body.balance,
      };
    },

    async createStaffClient(role) {
      return server.createClient(
        await createApiKey(server.context, { name: `test ${role}`, role }),
      );
    },

    runJob: (name, payload = {}) =>
      collectMap(server.context.modules, 'jobs')[name](server.context, payload),

    /** Runs each job that is in the queue now, whatever its delay. */
    async runQueuedJobs() {
      await server.queryRows(sql`
        select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs`);
      await runOnce(buildRunnerOptions(server.context));
    },

    queryRows: async (query) => (await server.context.db.execute(query)).rows,
  };

  beforeAll(async () => {
    const config = parseServerConfig(server.env);
    await createDatabaseIfAbsent(config.DATABASE_URL, process.env.TEMPLATE_DATABASE_URL);
    const logger = createLogger(config, { write: (line) => writeLogLine(server, line) });
    const modules = await loadModules();
    server.context = createContext({ config, logger, clock, gateways: standIns.gateways, modules });
    await savePacks(server.context, Object.values(SEINPAN_PACKS));
    httpServer = await startHttpServer(createValidatedApp(server.context), {
      host: '127.0.0.1',
      port: 0,
    });
    server.url = httpServer.url;
    server.anonymous = server.createClient();
  });

  beforeEach(() => clock.set(START_TIME));

  afterAll(async () => {
    await httpServer.close();
    await closeContext(server.context);
    await dropDatabase(server.env.DATABASE_URL);
  });

  return server;
}
