import { createApp } from './app.js';
import { createProductionContext } from './production-context.js';
import { assertMigrated } from './shared/db/migrate.js';
import { startHttpServer } from './shared/http/listen.js';
import { startMetricsServer } from './shared/http/metrics-server.js';
import { registerShutdown, runEntryPoint } from './shared/process.js';

await runEntryPoint(async () => {
  const context = await createProductionContext();
  await assertMigrated(context.db);
  const { HOST: host, PORT: port } = context.config;
  const server = await startHttpServer(createApp(context), { host, port });
  const metricsServer = await startMetricsServer(context);
  registerShutdown(context, () => Promise.all([server.close(), metricsServer?.close()]));
  context.logger.info({ url: server.url, metricsUrl: metricsServer?.url }, 'API started');
});
