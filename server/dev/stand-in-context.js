import { systemClock } from '../src/shared/clock.js';
import { parseServerConfig } from '../src/shared/config.js';
import { createContext } from '../src/shared/context.js';
import { createLogger } from '../src/shared/logger.js';
import { loadModules } from '../src/shared/modules.js';
import { createStandIns } from './stand-ins/gateways.js';

/** Resolves to `{context, standIns}`: the production context with gateway stand-ins. */
export async function createStandInContext(env, { onMessage, ...options } = {}) {
  const config = parseServerConfig(env);
  const standIns = createStandIns({ onMessage });
  const context = createContext({
    config,
    logger: createLogger(config),
    clock: systemClock,
    gateways: standIns.gateways,
    modules: await loadModules(),
    ...options,
  });
  return { context, standIns };
}
