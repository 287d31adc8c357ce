import express from 'express';
import { collectDefaultMetrics } from 'prom-client';
import { startHttpServer } from './listen.js';

/** Serves `/metrics` on its own listener. Resolves to undefined unless METRICS_PORT is set. */
export async function startMetricsServer({ config, metrics: { registry } }) {
  if (config.METRICS_PORT === undefined) return undefined;

  collectDefaultMetrics({ register: registry });
  const app = express().get('/metrics', async (request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
  return startHttpServer(app, { host: config.METRICS_HOST, port: config.METRICS_PORT });
}
