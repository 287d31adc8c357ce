import { randomUUID } from 'node:crypto';
import { DELIVERY_AREAS } from '../dev/data/delivery-areas.js';
import { createWallet } from '../dev/factories/wallets.js';
import { saveDeliveryAreas } from '../src/modules/delivery-areas/delivery-areas.service.js';
import { isStaffPath } from '../src/shared/http/access.js';
import { buildOpenApiDocument } from '../src/shared/http/openapi.js';
import { collectList } from '../src/shared/modules.js';
import { PRIVATE_INPUTS, SHARED_INPUTS } from './support/isolation-cases.js';
import { useTestServer } from './support/test-server.js';

const IDENTIFIER_FIELD = /(^id|Id|[mM]sisdn|No)s?$/;

const server = useTestServer();

beforeAll(() => saveDeliveryAreas(server.context, DELIVERY_AREAS));

/** Lists the property names of a JSON schema, at any depth and in every variant. */
function listFieldNames(schema = {}) {
  const { properties = {}, items, anyOf = [], oneOf = [], allOf = [] } = schema;
  const children = [...Object.values(properties), ...anyOf, ...oneOf, ...allOf, items];
  return [...Object.keys(properties), ...children.filter(Boolean).flatMap(listFieldNames)];
}

function listIdentifierFields({ parameters = [], requestBody }) {
  const namesIn = (location) =>
    parameters.filter((parameter) => parameter.in === location).map(({ name }) => name);
  const bodyNames = listFieldNames(requestBody?.content['application/json']?.schema);
  const otherNames = new Set([...namesIn('query'), ...bodyNames]);
  return [...namesIn('path'), ...[...otherNames].filter((name) => IDENTIFIER_FIELD.test(name))];
}

/** Lists, as `METHOD path field`, every id or number that a subscriber can send. */
function listIdentifierInputs() {
  const routes = collectList(server.context.modules, 'routes');
  const { paths } = buildOpenApiDocument(routes);
  return routes
    .filter(({ path }) => !isStaffPath(path))
    .flatMap(({ method, path }) =>
      listIdentifierFields(paths[path][method]).map(
        (field) => `${method.toUpperCase()} ${path} ${field}`,
      ),
    );
}

async function createFundedSubscriber() {
  const subscriber = await server.createSubscriber({ mainMMK: 50_000 });
  await createWallet(server.context, subscriber, { balanceMMK: 50_000 });
  return subscriber;
}

function sendRequest(client, input, { params, query = {}, body }) {
  const [method, pathPattern] = input.split(' ');
  const path = pathPattern.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(params[name]));
  return client[method.toLowerCase()](path, body).query(query).set('Idempotency-Key', randomUUID());
}

test('isolation-cases.js classifies every id and number that a subscriber can send', () => {
  const classifiedInputs = [...Object.keys(PRIVATE_INPUTS), ...Object.values(SHARED_INPUTS).flat()];

  expect(classifiedInputs.toSorted()).toEqual(listIdentifierInputs().toSorted());
});

// The owner's request proves that the refusal is about ownership, and that the data is still there.
test.each(Object.entries(PRIVATE_INPUTS))(
  '%s is refused for a stranger and accepted for the owner',
  async (input, arrangeRequest) => {
    const [owner, stranger] = await Promise.all([
      createFundedSubscriber(),
      createFundedSubscriber(),
    ]);
    const request = await arrangeRequest(server.context, owner);

    const strangerResponse = await sendRequest(stranger, input, request);
    const ownerResponse = await sendRequest(owner, input, request);

    expect([403, 404]).toContain(strangerResponse.status);
    expect([200, 204]).toContain(ownerResponse.status);
  },
);
