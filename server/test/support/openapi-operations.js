import { readFileSync } from 'node:fs';

export const openApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

/** Lists each operation of openapi.json, with its `method`, `path` and `name`, such as `GET /home`. */
export function listOperations() {
  return Object.entries(openApiDocument.paths).flatMap(([path, operationByMethod]) =>
    Object.entries(operationByMethod).map(([method, operation]) => ({
      ...operation,
      method,
      path,
      name: `${method.toUpperCase()} ${path}`,
    })),
  );
}
