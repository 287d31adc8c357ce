import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { Option } from 'commander';
import { createImportRoutes } from './imports.routes.js';
import { importFile, listImportKinds } from './imports.service.js';

async function runImport(context, { kind, file: filePath, dryRun: isDryRun = false }) {
  // npm runs a script in the package's directory; INIT_CWD is where the command was typed.
  const file = await readFile(resolve(process.env.INIT_CWD ?? '', filePath));
  const { importedCount } = await importFile(context, { kind, file, isDryRun });
  return isDryRun
    ? `Dry run: ${importedCount} rows of ${kind} are valid. Nothing was saved.`
    : `Imported ${importedCount} rows of ${kind}.`;
}

export default {
  routes: createImportRoutes,
  commands: (modules) => [
    {
      name: 'import',
      description: 'Import a CSV file: every row or none',
      options: [
        new Option('--kind <kind>').choices(listImportKinds(modules)).makeOptionMandatory(),
        new Option('--file <path>', 'a UTF-8 CSV file').makeOptionMandatory(),
        new Option('--dry-run', 'check the file and save nothing'),
      ],
      isAudited: true,
      needsServerConfig: true,
      run: runImport,
    },
  ],
};
