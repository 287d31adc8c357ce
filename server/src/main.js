import { createApp } from './app.js';
import { createProductionContext } from './production-context.js';
import { startHttpServer } from './shared/http/listen.js';
import { registerShutdown, runEntryPoint } from './shared/process.js';

await runEntryPoint(async () => {
  const context = await createProductionContext();
  const { HOST: host, PORT: port } = context.config;
  const server = await startHttpServer(createApp(context), { host, port });
  registerShutdown(context, server.close);
  context.logger.info({ url: server.url }, 'API started');
});
