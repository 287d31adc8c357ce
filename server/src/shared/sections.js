import { collectMap } from './modules.js';

/**
 * Combines the `{field: {schema, load}}` entries that manifests have under `key` into one response.
 * `shape` is the zod shape of those fields; `loadFields` loads them concurrently.
 */
export function combineSections(modules, key) {
  const sections = Object.entries(collectMap(modules, key));
  return {
    shape: Object.fromEntries(sections.map(([field, { schema }]) => [field, schema])),
    async loadFields(context, input) {
      const values = await Promise.all(sections.map(([, { load }]) => load(context, input)));
      return Object.fromEntries(sections.map(([field], index) => [field, values[index]]));
    },
  };
}
