import { execFile } from 'node:child_process';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import { createDatabaseIfAbsent, dropDatabase } from '../dev/databases.js';
import { startHttpServer } from '../src/shared/http/listen.js';
import { createApiClient } from './support/api-client.js';
import { runCli } from './support/cli.js';
import { generateDatabaseUrl } from './support/databases.js';
import { startServerProcess } from './support/processes.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const runScript = (args, env) =>
  promisify(execFile)(process.execPath, args, { env: { ...process.env, ...server.env, ...env } });

async function createKeyByCli(role) {
  const { stdout } = await runCli(server.env, ['create-api-key', '--name', role, '--role', role]);
  return server.createClient(stdout.trim().split('\n').at(-1));
}

test('the API refuses to start with a short SECRET_KEY', async () => {
  const failure = await runScript(['src/main.js'], { SECRET_KEY: 'short' }).catch((error) => error);

  expect(failure).toMatchObject({ code: 1, stderr: expect.stringContaining('SECRET_KEY') });
});

test.each(['src/main.js', 'src/worker.js'])(
  '%s refuses a database without migrations',
  async (entryPath) => {
    const DATABASE_URL = generateDatabaseUrl();
    await createDatabaseIfAbsent(DATABASE_URL);

    const failure = await runScript([entryPath], { DATABASE_URL }).catch((error) => error);
    await dropDatabase(DATABASE_URL);

    expect(failure).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('npm run db:migrate'),
    });
  },
);

test.each(['src/main.js', 'src/worker.js'])(
  '%s exits with code 0 on SIGTERM',
  async (entryPath) => {
    const child = await startServerProcess(entryPath, server.env);

    expect(await child.stop('SIGTERM')).toBe(0);
  },
);

test('the API sends a Burmese code to SMS_GATEWAY_URL as UCS-2', async () => {
  const { msisdn } = await server.createSubscriber();
  const requestedUrls = [];
  const gatewayServer = createServer((request, response) => {
    requestedUrls.push(new URL(request.url, 'http://gateway'));
    response.writeHead(202).end();
  });
  const gateway = await startHttpServer(gatewayServer, { host: '127.0.0.1', port: 0 });
  const api = await startServerProcess('src/main.js', {
    ...server.env,
    SMS_GATEWAY_URL: `${gateway.url}/cgi-bin/sendsms?username=seinpan`,
  });

  await createApiClient(api.url).post('/auth/otp/request', { msisdn }).set('Accept-Language', 'my');
  await api.stop();
  await gateway.close();

  expect(Object.fromEntries(requestedUrls[0].searchParams)).toEqual({
    username: 'seinpan',
    to: msisdn,
    text: expect.stringMatching(/^\d{6} သည် စိန်ပန်း/),
    coding: '2',
    charset: 'UTF-8',
  });
});

test('create-api-key prints a working key as its last line', async () => {
  const admin = await createKeyByCli('admin');

  const response = await admin.post('/admin/voucher-batches', { valueMMK: 1000, voucherCount: 1 });

  expect(response.status).toBe(200);
});

test('revoke-api-key ends a key', async () => {
  const network = await createKeyByCli('network');
  const { stdout } = await runCli(server.env, ['list-api-keys']);
  const [, id] = stdout.match(/^(\S+)\tnetwork/m);

  await runCli(server.env, ['revoke-api-key', '--id', id]);

  expect((await network.put('/network/subscribers/09659000002', {})).status).toBe(401);
});

test('the worker serves queue metrics on METRICS_PORT', async () => {
  const worker = await startServerProcess('src/worker.js', { ...server.env, METRICS_PORT: '0' });

  const metrics = await createApiClient(worker.metricsUrl).get('/metrics');
  await worker.stop();

  expect(metrics.text).toContain('seinpan_jobs{state="abandoned"} 0');
});

test('the API serves request metrics on METRICS_PORT only', async () => {
  const api = await startServerProcess('src/main.js', { ...server.env, METRICS_PORT: '0' });

  const publicResponse = await createApiClient(api.url).get('/metrics');
  const metrics = await createApiClient(api.metricsUrl).get('/metrics');
  await api.stop();

  expect(publicResponse.status).toBe(404);
  expect(metrics.text).toContain(
    'seinpan_http_request_duration_seconds_count{method="GET",route="other",status="404"} 1',
  );
});
