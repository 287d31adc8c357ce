import { randomUUID } from 'node:crypto';
import { listOperations } from './support/openapi-operations.js';
import { useTestServer } from './support/test-server.js';

const ROLES = ['admin', 'agent', 'network'];

const server = useTestServer();
const clients = {};

const operations = listOperations();
const listOperationsUnder = (pattern) => operations.filter(({ path }) => pattern.test(path));
const staffOperations = listOperationsUnder(/^\/(admin|network)\//);
const sessionOperations = operations.filter(({ security }) => security[0]?.sessionToken);

async function getStatus(clientName, { method, path }) {
  return (await clients[clientName][method](path.replace(/\{\w+\}/g, randomUUID()))).status;
}

beforeAll(async () => {
  for (const role of ROLES) clients[role] = await server.createStaffClient(role);
  clients.subscriber = await server.createSubscriber();
  clients.anonymous = server.anonymous;
});

test.each(staffOperations)('$name needs an API key', async (operation) => {
  expect(await getStatus('anonymous', operation)).toBe(401);
  expect(await getStatus('subscriber', operation)).toBe(401);
});

test.each(listOperationsUnder(/^\/network\//))('$name refuses staff keys', async (operation) => {
  expect(await getStatus('admin', operation)).toBe(403);
  expect(await getStatus('agent', operation)).toBe(403);
});

test.each(listOperationsUnder(/^\/admin\//))('$name refuses a network key', async (operation) => {
  expect(await getStatus('network', operation)).toBe(403);
});

test.each(sessionOperations)('$name needs a session', async (operation) => {
  expect(await getStatus('anonymous', operation)).toBe(401);
  expect(await getStatus('admin', operation)).toBe(401);
});

test("an agent key reaches only the store counter's routes", async () => {
  const reachedNames = [];
  for (const operation of staffOperations) {
    if ((await getStatus('agent', operation)) !== 403) reachedNames.push(operation.name);
  }

  expect(reachedNames.sort()).toEqual([
    'GET /admin/wallets/{msisdn}',
    'POST /admin/cash-out-redemptions',
    'POST /admin/reward-redemptions',
    'POST /admin/wallet-deposits',
    'PUT /admin/wallets/{msisdn}/nrc',
  ]);
});

test('only these routes work without a token', () => {
  const openOperations = operations.filter(
    ({ security: [first = {}] }) => !first.sessionToken && !first.apiKey,
  );

  expect(openOperations.map(({ name }) => name).sort()).toEqual([
    'GET /app-config',
    'GET /health',
    'POST /auth/otp/request',
    'POST /auth/otp/verify',
  ]);
});
