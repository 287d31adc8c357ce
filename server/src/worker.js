import { startMonitoredWorker } from './modules/workers/workers.service.js';
import { createProductionContext } from './production-context.js';
import { assertMigrated } from './shared/db/migrate.js';
import { startMetricsServer } from './shared/http/metrics-server.js';
import { registerShutdown, runEntryPoint } from './shared/process.js';

await runEntryPoint(async () => {
  const context = await createProductionContext({ runsJobs: true });
  await assertMigrated(context.db);
  const worker = await startMonitoredWorker(context);
  const metricsServer = await startMetricsServer(context);
  registerShutdown(context, () => Promise.all([worker.stop(), metricsServer?.close()]));
  context.logger.info({ metricsUrl: metricsServer?.url }, 'Worker started');
  await worker.failure;
});
