import { setTimeout } from 'node:timers/promises';
import { APPLICATION_NAME } from './cluster.js';

const FAULT_INTERVAL_MS = 1000;

/** Drops connections to this run's database only, and not those of the harness itself. */
const DROP_CONNECTIONS = `
  select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and application_name = '${APPLICATION_NAME}'`;

/** Injects one fault after another. `stop` resolves to the name of each that was injected. */
export function injectFaults(context, { apis, workers }) {
  const dropConnections = {
    name: 'all database connections dropped',
    inject: () => context.db.execute(DROP_CONNECTIONS),
  };
  const faults = [0, 1].flatMap((index) => [
    { name: 'API killed with SIGKILL', inject: apis[index].kill },
    dropConnections,
    { name: 'worker killed with SIGKILL', inject: workers[index].kill },
  ]);
  const injectedNames = [];
  let isStopped = false;

  async function injectUntilStopped() {
    while (!isStopped) {
      await setTimeout(FAULT_INTERVAL_MS);
      if (![...apis, ...workers].every(({ isRunning }) => isRunning())) continue;
      const { name, inject } = faults[injectedNames.length % faults.length];
      await inject();
      injectedNames.push(name);
    }
  }

  const injection = injectUntilStopped();
  return {
    async stop() {
      isStopped = true;
      await injection;
      return injectedNames;
    },
  };
}
