import { createMailGateway } from './gateways/mail.gateway.js';
import { createRechargeGateway } from './gateways/recharge.gateway.js';
import { createSmsGateway } from './gateways/sms.gateway.js';
import { systemClock } from './shared/clock.js';
import { parseServerConfig, readEnv } from './shared/config.js';
import { createContext } from './shared/context.js';
import { createLogger } from './shared/logger.js';
import { loadModules } from './shared/modules.js';

/** Builds the context of the API and the worker, with the real gateways and clock. */
export async function createProductionContext(options) {
  const config = parseServerConfig(readEnv());
  return createContext({
    config,
    logger: createLogger(config),
    clock: systemClock,
    gateways: {
      sms: createSmsGateway(config),
      mail: createMailGateway(config),
      recharge: createRechargeGateway(config),
    },
    modules: await loadModules(),
    ...options,
  });
}
