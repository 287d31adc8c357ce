import { createServer } from 'node:http';
import { SEINPAN_PACKS } from '../../dev/data/packs.js';
import { createDatabaseIfAbsent, dropDatabase } from '../../dev/databases.js';
import { DEV_ENV } from '../../dev/env.js';
import { createSubscriber } from '../../dev/factories/subscribers.js';
import { createWallet } from '../../dev/factories/wallets.js';
import { createStandInContext } from '../../dev/stand-in-context.js';
import { createApiKey } from '../../src/modules/api-keys/api-keys.service.js';
import { savePacks } from '../../src/modules/packs/catalog.service.js';
import { createVoucherBatch } from '../../src/modules/vouchers/vouchers.service.js';
import { closeContext } from '../../src/shared/context.js';
import { migrateDatabase } from '../../src/shared/db/migrate.js';
import { startHttpServer } from '../../src/shared/http/listen.js';
import { generateDatabaseUrl } from '../support/databases.js';

export const STARTING_BALANCE_MMK = 20_000;
export const VOUCHER_VALUE_MMK = 1000;

const SUBSCRIBER_COUNT = 60;
const VOUCHER_COUNT = 5000;

async function createFundedSubscriber(context) {
  const actor = await createSubscriber(context, { mainMMK: STARTING_BALANCE_MMK });
  const wallet = await createWallet(context, actor, { balanceMMK: STARTING_BALANCE_MMK });
  return { ...actor, walletId: wallet.id };
}

async function createData(context) {
  await migrateDatabase(context.db);
  await savePacks(context, Object.values(SEINPAN_PACKS));
  const subscribers = [];
  while (subscribers.length < SUBSCRIBER_COUNT)
    subscribers.push(await createFundedSubscriber(context));
  const batch = { valueMMK: VOUCHER_VALUE_MMK, voucherCount: VOUCHER_COUNT };
  const vouchers = await createVoucherBatch(context, batch);
  const agentToken = await createApiKey(context, { name: 'Fault run', role: 'agent' });
  const { rows } = await context.db.execute('select id from transactions');
  return {
    subscribers,
    takeVoucherPin: () => vouchers.pop().voucherPin,
    agentToken,
    setupTransactionIds: rows.map(({ id }) => id),
  };
}

/** Creates a database with funded subscribers, and the SMS and recharge gateways on loopback. */
export async function createEnvironment() {
  const baseEnv = { ...DEV_ENV, DATABASE_URL: generateDatabaseUrl(), LOG_LEVEL: 'error' };
  await createDatabaseIfAbsent(baseEnv.DATABASE_URL);
  const { context, standIns } = await createStandInContext(baseEnv);

  const gatewayServer = createServer(
    standIns.recharge
      .createHttpApp()
      .get('/sendsms', (request, response) => response.sendStatus(202)),
  );
  const gateway = await startHttpServer(gatewayServer, { host: '127.0.0.1', port: 0 });
  return {
    ...(await createData(context)),
    context,
    recharge: standIns.recharge,
    env: {
      ...baseEnv,
      RECHARGE_GATEWAY_URL: gateway.url,
      SMS_GATEWAY_URL: `${gateway.url}/sendsms`,
    },
    async close() {
      gatewayServer.closeAllConnections();
      await gateway.close();
      await closeContext(context);
      await dropDatabase(baseEnv.DATABASE_URL);
    },
  };
}
