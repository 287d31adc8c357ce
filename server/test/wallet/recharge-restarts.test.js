import { sql } from 'drizzle-orm';
import { startHttpServer } from '../../src/shared/http/listen.js';
import { startServerProcess } from '../support/processes.js';
import { useTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';
import { createWalletUser } from '../support/wallets.js';

const server = useTestServer();

let gatewayServer;
let worker;

function startWorker() {
  return startServerProcess('src/worker.js', {
    ...server.env,
    RECHARGE_GATEWAY_URL: gatewayServer.url,
    SMS_GATEWAY_URL: `${gatewayServer.url}/sendsms`,
  });
}

/** Kills the worker, and expires its heartbeat in place of the 30 seconds that this takes. */
async function restartWorker() {
  await worker.stop('SIGKILL');
  await server.queryRows(
    sql`update worker_heartbeats set expires_at = now() - interval '1 second'`,
  );
  worker = await startWorker();
}

beforeEach(async () => {
  const app = server.recharge.createHttpApp();
  app.get('/sendsms', (request, response) => response.sendStatus(202));
  gatewayServer = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  server.clock.set(new Date());
  worker = await startWorker();
});

afterEach(async () => {
  await worker.stop();
  await gatewayServer.close();
});

test.each([
  { mode: 'timeout', status: 'success', changesMMK: [-3000, 10_000] },
  { mode: 'timeoutThenFail', status: 'failed', changesMMK: [3000, -3000, 10_000] },
])(
  'a worker killed while the gateway does not answer leaves one $status result',
  async ({ mode, status, changesMMK }) => {
    const user = await createWalletUser(server, { balanceMMK: 10_000 });
    server.recharge.setMode(mode);
    const { id } = (await user.topUp(3000, { msisdn: '09421234567' })).body;
    await waitUntil(() => server.recharge.recharges.has(id));

    await restartWorker();

    await waitUntil(async () => (await user.get(`/transactions/${id}`)).body.status === status);
    const { items } = (await user.get('/wallet/history')).body;
    expect(items.map(({ changeMMK }) => changeMMK)).toEqual(changesMMK);
  },
);
