import closeWithGrace from 'close-with-grace';
import { ConfigError } from './config.js';
import { closeContext } from './context.js';
import { serializeError } from './logger.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Runs an entry point. A failure prints its cause and exits with code 1. */
export async function runEntryPoint(main) {
  try {
    await main();
  } catch (error) {
    const { message, code, stack } = serializeError(error);
    console.error(error instanceof ConfigError || code ? message || code : stack);
    process.exit(1);
  }
}

/** On a termination signal or an uncaught error, awaits `stop`, closes the pool and exits. */
export function registerShutdown(context, stop) {
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err: error }) => {
    if (error) context.logger.error({ error }, 'Uncaught error');
    await stop();
    await closeContext(context);
  });
}
