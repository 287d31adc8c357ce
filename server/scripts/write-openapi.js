import { writeFileSync } from 'node:fs';
import { buildOpenApiDocument } from '../src/shared/http/openapi.js';
import { collectList, loadModules } from '../src/shared/modules.js';

const document = buildOpenApiDocument(collectList(await loadModules(), 'routes'));
writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
