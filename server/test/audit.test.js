import { runAudited } from '../src/modules/audit/audit.service.js';
import { runCli } from './support/cli.js';
import { START_TIME, useTestServer } from './support/test-server.js';

const server = useTestServer();
let admin;

const createVouchers = (client) =>
  client.post('/admin/voucher-batches', { valueMMK: 1000, voucherCount: 2 });
const listEntries = async (query) => (await admin.get('/admin/audit-log', query)).body.items;
const getNewestEntry = async () => (await listEntries())[0];

beforeAll(async () => {
  admin = await server.createStaffClient('admin');
});

test('a staff write is recorded with its key, input, request id and outcome', async () => {
  const response = await createVouchers(admin);

  expect(await getNewestEntry()).toMatchObject({
    apiKeyName: 'test admin',
    action: 'POST /admin/voucher-batches',
    input: { body: { valueMMK: 1000, voucherCount: 2 } },
    requestId: response.headers['x-request-id'],
    outcome: 'OK',
    createdAt: START_TIME,
  });
});

test('a refused write is recorded with its error code', async () => {
  await admin.importCsv('packs', 'no header');

  expect((await getNewestEntry()).outcome).toBe('IMPORT_INVALID');
});

test('an imported file is recorded by its size and digest', async () => {
  await admin.importCsv('packs', 'abc');

  expect((await getNewestEntry()).input.body).toEqual({
    byteCount: 3,
    sha256: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  });
});

test('a secret in the input is masked', async () => {
  const input = { body: { msisdn: '+959650123456', nrcDigits: '204816', code: '123456' } };

  await runAudited(server.context, { action: 'test', input }, () => {});

  expect((await getNewestEntry()).input).toEqual({
    body: { msisdn: '+959650123456', nrcDigits: '[redacted]', code: '[redacted]' },
  });
});

test('the entry is committed before the write starts', async () => {
  const write = { action: 'interrupted', input: {} };

  const entry = await runAudited(server.context, write, getNewestEntry);

  expect(entry).toMatchObject({ action: 'interrupted', outcome: null });
});

test('a CLI write is recorded', async () => {
  await runCli(server.env, ['create-api-key', '--name', 'Store 12', '--role', 'agent']);

  expect(await getNewestEntry()).toMatchObject({
    apiKeyId: null,
    action: 'cli create-api-key',
    input: { name: 'Store 12', role: 'agent' },
  });
});

test('the log filters by API key', async () => {
  await createVouchers(await server.createStaffClient('admin'));
  const entry = await getNewestEntry();
  await createVouchers(admin);

  expect(await listEntries({ apiKeyId: entry.apiKeyId })).toEqual([entry]);
});

test.each([
  "update audit_entries set action = 'other'",
  "update audit_entries set outcome = 'other'",
  'delete from audit_entries',
])('the database refuses "%s"', async (statement) => {
  await createVouchers(admin);

  await expect(server.queryRows(statement)).rejects.toMatchObject({
    cause: { message: expect.stringContaining('append-only') },
  });
});
