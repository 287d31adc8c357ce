import { program } from 'commander';
import { systemClock } from './shared/clock.js';
import { parseDatabaseConfig, readEnv } from './shared/config.js';
import { closeContext, createContext } from './shared/context.js';
import { migrateDatabase } from './shared/db/migrate.js';
import { createLogger } from './shared/logger.js';
import { collectList, loadModules } from './shared/modules.js';
import { runEntryPoint } from './shared/process.js';

const migrateCommand = {
  name: 'migrate',
  description: 'Apply the pending database migrations',
  async run(context) {
    await migrateDatabase(context.db);
    return 'The database is up to date.';
  },
};

async function runCommand(command, modules, options) {
  const config = parseDatabaseConfig(readEnv());
  const logger = createLogger(config, process.stderr);
  const context = createContext({ config, logger, clock: systemClock, modules });
  try {
    console.log(await command.run(context, options));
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
