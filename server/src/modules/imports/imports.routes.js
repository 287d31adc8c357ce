import { z } from 'zod';
import { importFile, listImportKinds } from './imports.service.js';

export function createImportRoutes(modules) {
  return [
    {
      method: 'post',
      path: '/admin/imports/{kind}',
      summary: 'Import a CSV file: every row or none',
      access: 'admin',
      params: z.strictObject({ kind: z.enum(listImportKinds(modules)) }),
      query: z.strictObject({ dryRun: z.enum(['true', 'false']).optional() }),
      hasCsvBody: true,
      bodyLimit: '20mb',
      response: z.object({ importedCount: z.int(), isDryRun: z.boolean() }),
      handle: (context, { params, query, body }) =>
        importFile(context, { kind: params.kind, file: body, isDryRun: query.dryRun === 'true' }),
    },
  ];
}
