import { program } from 'commander';
import { runAudited } from './modules/audit/audit.service.js';
import { systemClock } from './shared/clock.js';
import { parseDatabaseConfig, parseServerConfig, readEnv } from './shared/config.js';
import { closeContext, createContext } from './shared/context.js';
import { migrateDatabase } from './shared/db/migrate.js';
import { createLogger } from './shared/logger.js';
import { collectList, loadModules } from './shared/modules.js';
import { runEntryPoint } from './shared/process.js';

/**
 * @typedef {object} Command
 * @property {string} name
 * @property {string} description
 * @property {object[]} [options] commander options.
 * @property {boolean} [isAudited] Records the call in the audit log.
 * @property {boolean} [needsServerConfig] Without it, `context.config` has only the database variables.
 * @property {Function} run `(context, options)`: resolves to the text to print.
 */

const migrateCommand = {
  name: 'migrate',
  description: 'Apply the pending database migrations',
  async run(context) {
    await migrateDatabase(context.db);
    return 'The database is up to date.';
  },
};

async function runCommand(command, modules, options) {
  const parseConfig = command.needsServerConfig ? parseServerConfig : parseDatabaseConfig;
  const config = parseConfig(readEnv());
  const logger = createLogger(config, process.stderr);
  const context = createContext({ config, logger, clock: systemClock, modules, runsJobs: true });
  try {
    const run = () => command.run(context, options);
    const write = { action: `cli ${command.name}`, input: options };
    console.log(await (command.isAudited ? runAudited(context, write, run) : run()));
  } finally {
    await closeContext(context);
  }
}

await runEntryPoint(async () => {
  const modules = await loadModules();
  for (const command of [migrateCommand, ...collectList(modules, 'commands')]) {
    const subcommand = program.command(command.name).description(command.description);
    for (const option of command.options ?? []) subcommand.addOption(option);
    subcommand.action((options) => runCommand(command, modules, options));
  }
  await program.name('npm run cli --').parseAsync();
});
