import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Polls `isDone` until it resolves to a truthy value, for state that another process changes. */
export async function waitUntil(isDone, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isDone())) {
    if (Date.now() > deadline) throw new Error(`The condition was false for ${timeoutMs} ms`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
