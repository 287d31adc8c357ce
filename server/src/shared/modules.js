import { existsSync, readdirSync } from 'node:fs';

const MODULES_URL = new URL('../modules/', import.meta.url);

/** Imports every `modules/<domain>/<domain>.module.js`, in alphabetical order. */
export async function loadModules() {
  const manifestUrls = readdirSync(MODULES_URL)
    .sort()
    .map((domain) => new URL(`${domain}/${domain}.module.js`, MODULES_URL))
    .filter((url) => existsSync(url));

  const modules = [];
  for (const url of manifestUrls) modules.push((await import(url.href)).default);
  return modules;
}

/**
 * Concatenates the array that each manifest has under `key`, such as `routes`. An array that depends
 * on other manifests is declared as a function of `modules`.
 */
export function collectList(modules, key) {
  return modules.flatMap(({ [key]: list = [] }) => (Array.isArray(list) ? list : list(modules)));
}

/** Merges the object that each manifest has under `key`, such as `jobs`. */
export function collectMap(modules, key) {
  return Object.assign({}, ...modules.map((manifest) => manifest[key]));
}

/**
 * Runs the listeners of `eventName` in sequence, inside the caller's transaction, and returns their
 * results. A listener that throws rolls the transaction back.
 */
export async function emitEvent(context, eventName, payload) {
  const results = [];
  for (const { listeners } of context.modules) {
    if (listeners?.[eventName]) results.push(await listeners[eventName](context, payload));
  }
  return results;
}
