/** Builds valid input from an operation's JSON schemas, so that one bad field is the only fault. */
import { TEST_NRC_DIGITS, TEST_WALLET_PIN } from '../../dev/factories/wallets.js';
import { openApiDocument } from '../support/openapi-operations.js';
import { START_TIME } from '../support/test-server.js';

export const SAMPLE_MSISDN = '+959650999001';

const SAMPLE_BY_FIELD_NAME = [
  [/msisdn$/i, SAMPLE_MSISDN],
  [/^voucherPin$/, '1234567890123456'],
  [/walletPin$/i, TEST_WALLET_PIN],
  [/^nrcDigits$/, TEST_NRC_DIGITS],
  [/^code$/, '123456'],
  [/^email$/, 'subscriber@example.com'],
  [/^packId$/, 'daily-1'],
  [/^id$/, '00000000-0000-4000-8000-000000000000'],
  [/(MMK|MB)$/, 1000],
  [/^voiceMin$/, 10],
  [/^validityDays$/, 7],
  [/At$/, START_TIME],
];

/** For the operations whose field differs from its namesakes. */
const FIELD_OVERRIDES = { 'POST /admin/cash-out-redemptions': { code: { enum: ['12345678'] } } };

/** Optional in the schema, but one of a group is required. */
const INCLUDED_OPTIONAL_FIELDS = ['packId', 'text'];

function resolveSchema(schema) {
  return schema.$ref ? openApiDocument.components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

export function listAlternatives(schema) {
  const resolved = resolveSchema(schema);
  return (resolved.anyOf ?? resolved.oneOf)?.flatMap(listAlternatives) ?? [resolved];
}

export function buildSample(schema, fieldName = '') {
  const [{ type, enum: choices, properties, required = [], items }] = listAlternatives(schema);
  if (choices) return choices[0];
  if (items) return [buildSample(items, fieldName)];
  if (properties) {
    const fields = Object.entries(properties)
      .filter(([name]) => [...required, ...INCLUDED_OPTIONAL_FIELDS].includes(name))
      .map(([name, field]) => [name, buildSample(field, name)]);
    return Object.fromEntries(fields);
  }
  const namedSample = SAMPLE_BY_FIELD_NAME.find(([pattern]) => pattern.test(fieldName));
  return namedSample
    ? namedSample[1]
    : { string: 'sample', number: 1, integer: 1, boolean: true }[type];
}

function buildParameterSchema({ parameters = [] }, location) {
  const located = parameters.filter((parameter) => parameter.in === location);
  return {
    properties: Object.fromEntries(located.map(({ name, schema }) => [name, schema])),
    required: located.filter(({ required }) => required).map(({ name }) => name),
  };
}

/** Lists an operation's `{params, query, body?}` schemas: one entry per alternative of its body. */
export function listRequestSchemas(operation) {
  const params = buildParameterSchema(operation, 'path');
  const query = buildParameterSchema(operation, 'query');
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  if (!bodySchema) return [{ params, query }];
  return listAlternatives(bodySchema).map((body) => ({
    params,
    query,
    body: { ...body, properties: { ...body.properties, ...FIELD_OVERRIDES[operation.name] } },
  }));
}
