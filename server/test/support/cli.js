import { execFile } from 'node:child_process';

/** Runs `npm run cli -- ...args` under `env`, and resolves to `{exitCode, stdout, stderr}`. */
export function runCli(env, args) {
  const options = { env: { ...process.env, ...env } };
  return new Promise((resolve) => {
    execFile(process.execPath, ['src/cli.js', ...args], options, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}
