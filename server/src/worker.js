import { createProductionContext } from './production-context.js';
import { startWorker } from './shared/jobs/runner.js';
import { registerShutdown, runEntryPoint } from './shared/process.js';

await runEntryPoint(async () => {
  const context = await createProductionContext();
  const worker = await startWorker(context);
  registerShutdown(context, () => worker.stop());
  context.logger.info('Worker started');
});
