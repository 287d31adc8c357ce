import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { createWallet } from '../../dev/factories/wallets.js';
import { collectList } from '../../src/shared/modules.js';
import { listOperations } from '../support/openapi-operations.js';
import { useTestServer } from '../support/test-server.js';
import { buildSampleRequest, DEEP_NESTING, listBadRequests, listFields } from './mutations.js';
import { listRequestSchemas, SAMPLE_MSISDN } from './sample-requests.js';

const OVERSIZE_BODY = JSON.stringify({ padding: 'x'.repeat(21 * 2 ** 20) });

const server = useTestServer();

async function createClient({ path }) {
  if (path.startsWith('/admin/')) return server.createStaffClient('admin');
  if (path.startsWith('/network/')) return server.createStaffClient('network');
  const subscriber = await server.createSubscriber({ mainMMK: 50_000 });
  await createWallet(server.context, subscriber, { balanceMMK: 50_000 });
  return subscriber;
}

const serializeBody = (body) =>
  JSON.stringify(body)?.replace(`"${DEEP_NESTING.marker}"`, DEEP_NESTING.json);

function sendRequest(client, { method, path }, request) {
  const { params, query, body, text = serializeBody(body), key = randomUUID() } = request;
  const filledPath = path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(params[name]));
  return client[method](`${filledPath}?${new URLSearchParams(query)}`)
    .set('Idempotency-Key', key)
    .type('json')
    .send(text);
}

const isRefusal = ({ clientError, body }) =>
  clientError && typeof body.code === 'string' && typeof body.message === 'string';

/** Lists bad requests whose fault is not in one field. */
function listBadEnvelopes({ requestBody, parameters = [] }, sample) {
  const bodyFaults = [
    { description: 'truncated JSON', request: { ...sample, text: '{"msisdn":' } },
    { description: 'a null body', request: { ...sample, text: 'null' } },
    { description: 'an oversize body', request: { ...sample, text: OVERSIZE_BODY } },
    { description: 'an unknown field', request: { ...sample, body: { ...sample.body, extra: 1 } } },
  ];
  const keyFault = { description: 'a bad Idempotency-Key', request: { ...sample, key: 'abc' } };
  const needsKey = parameters.some(({ name }) => name === 'Idempotency-Key');
  return [...(requestBody ? bodyFaults : []), ...(needsKey ? [keyFault] : [])];
}

beforeAll(async () => {
  await createWallet(server.context, await server.createSubscriber({ msisdn: SAMPLE_MSISDN }), {});
});

describe.each(listOperations())('$name', (operation) => {
  const requestSchemas = listRequestSchemas(operation);
  const samples = requestSchemas.map(buildSampleRequest);
  const fields = requestSchemas.flatMap(listFields);
  const badRequests = [
    ...requestSchemas.flatMap(listBadRequests),
    ...listBadEnvelopes(operation, samples[0]),
  ];
  let client;

  beforeAll(async () => {
    client = await createClient(operation);
  });

  if (badRequests.length > 0) {
    test('refuses each bad request with a 4xx, a code and a message', async () => {
      const unrefused = [];
      for (const { description, request } of badRequests) {
        const response = await sendRequest(client, operation, request);
        if (!isRefusal(response)) unrefused.push(`${description}: ${response.status}`);
      }

      expect(unrefused).toEqual([]);
    });
  }

  if (fields.length > 0) {
    test('has samples that pass validation', () => {
      const route = collectList(server.context.modules, 'routes').find(
        ({ method, path }) => method === operation.method && path === operation.path,
      );

      const issues = samples
        .flatMap((sample) => Object.entries(sample))
        .flatMap(([part, input]) => route[part]?.safeParse(input).error?.issues ?? []);

      expect(issues).toEqual([]);
    });

    test('answers random field values without a 5xx', async () => {
      const values = fc.oneof(
        fc.string({ unit: 'grapheme' }),
        fc.maxSafeNat(),
        fc.nat(50),
        fc.jsonValue(),
      );
      const property = fc.asyncProperty(
        fc.constantFrom(...fields),
        values,
        async (field, value) => {
          const response = await sendRequest(client, operation, field.buildRequest(value));

          expect(response.status).toBeLessThan(500);
        },
      );

      await fc.assert(property, { seed: 1, numRuns: 15 });
    });
  } else {
    test('answers an undeclared query and body without a 5xx', async () => {
      const request = { query: { extra: '\0' }, body: DEEP_NESTING.marker };

      expect((await sendRequest(client, operation, request)).status).toBeLessThan(500);
    });
  }
});
