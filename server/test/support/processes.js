import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/**
 * Starts `src/main.js` or `src/worker.js` as a child process, with the real clock and gateways.
 * Resolves to `{url, metricsUrl, logLines, exit, isRunning(), stop(signal)}` once it runs; `stop` resolves
 * to the exit code.
 */
export async function startServerProcess(entryPath, env) {
  const child = spawn(process.execPath, [entryPath], {
    env: { ...process.env, ...env, HOST: '127.0.0.1', PORT: env.PORT ?? '0', LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const logLines = [];

  const { url, metricsUrl } = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (/"msg":"(API|Worker) started"/.test(line)) resolve(JSON.parse(line));
    });
    exit.then(([exitCode]) => reject(new Error(`${entryPath} exited with code ${exitCode}`)));
  });

  const isRunning = () => child.exitCode === null && child.signalCode === null;

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }
  return { url, metricsUrl, logLines, exit, isRunning, stop };
}
