import { startServerProcess } from '../support/processes.js';

/** Marks the database connections of the processes under test. */
export const APPLICATION_NAME = 'fault-run';

const MAX_FAILED_START_COUNT = 5;

/** Keeps one production entry running, as a process manager does. */
async function startSupervisedProcess(entryPath, env) {
  const startProcess = () => startServerProcess(entryPath, { ...env, PGAPPNAME: APPLICATION_NAME });
  let child = await startProcess();
  let isStopped = false;

  async function restartProcess(failedStartCount = 0) {
    try {
      return await startProcess();
    } catch (error) {
      // A start fails when the database drops its first connection.
      if (failedStartCount >= MAX_FAILED_START_COUNT) throw error;
      return restartProcess(failedStartCount + 1);
    }
  }

  async function superviseProcess() {
    for (await child.exit; !isStopped; await child.exit) {
      child = await restartProcess();
      if (isStopped) child.stop('SIGKILL');
    }
  }

  const supervision = superviseProcess();
  return {
    getUrl: () => child.url,
    isRunning: () => child.isRunning(),
    kill: () => child.stop('SIGKILL'),
    async stop() {
      isStopped = true;
      await child.stop('SIGKILL');
      await supervision;
    },
  };
}

export async function startCluster(env) {
  const startPair = (entryPath) =>
    Promise.all([0, 1].map(() => startSupervisedProcess(entryPath, env)));
  const [apis, workers] = await Promise.all([startPair('src/main.js'), startPair('src/worker.js')]);
  return {
    apis,
    workers,
    stop: () => Promise.all([...apis, ...workers].map(({ stop }) => stop())),
  };
}
