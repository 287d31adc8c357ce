import Ajv from 'ajv/dist/2020';
import openApiDocument from '../../server/openapi.json';

const ajv = new Ajv({ strict: false, validateFormats: false });
const EMPTY_VALUES = { string: '', integer: 0, number: 0, boolean: false, array: [], null: null };

function resolveSchema(schema) {
  if (schema.$ref)
    return resolveSchema(openApiDocument.components.schemas[schema.$ref.split('/').at(-1)]);
  if (!schema.allOf) return schema;
  const parts = schema.allOf.map(resolveSchema);
  return {
    type: parts.at(-1).type ?? parts[0].type,
    properties: Object.assign({}, ...parts.map((part) => part.properties)),
    required: parts.flatMap((part) => part.required ?? []),
  };
}

/** Gives each required field that `value` omits an empty value, so that fixtures stay short. */
function fillRequiredFields(unresolvedSchema, value) {
  const { anyOf, oneOf } = resolveSchema(unresolvedSchema);
  const variants = (anyOf ?? oneOf ?? [unresolvedSchema]).map(resolveSchema);
  const types = variants.flatMap((variant) => variant.type);
  const schema =
    variants.find(({ required }) => value?.[required?.[0]] !== undefined) ?? variants[0];
  if (value === null || (value === undefined && types.includes('null'))) return null;
  if (Array.isArray(value) && schema.items)
    return value.map((item) => fillRequiredFields(schema.items, item));
  if (!schema.properties) return value ?? schema.enum?.[0] ?? EMPTY_VALUES[types[0]] ?? {};

  const fields = Object.entries(schema.properties)
    .filter(([name]) => schema.required?.includes(name) || value?.[name] !== undefined)
    .map(([name, fieldSchema]) => [name, fillRequiredFields(fieldSchema, value?.[name])]);
  return { ...value, ...Object.fromEntries(fields) };
}

function assertMatchesSchema(schema, value, description) {
  const validate = ajv.compile({ ...schema, components: openApiDocument.components });
  if (!validate(value))
    throw new Error(`${description} breaks openapi.json: ${ajv.errorsText(validate.errors)}`);
}

const getJsonSchema = (part) => part?.content?.['application/json'].schema;

/** Returns the documented operation of a request, as `{name, params, checkRequest, buildResponse}`. */
export function findOperation(method, url) {
  for (const [path, operations] of Object.entries(openApiDocument.paths).sort()) {
    const match = url.match(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    const operation = match && operations[method];
    if (!operation) continue;

    const name = `${method.toUpperCase()} ${path}`;
    const requestSchema = getJsonSchema(operation.requestBody);
    const responseSchema = getJsonSchema(operation.responses[200]);
    return {
      name,
      params: { ...match.groups },
      checkRequest: (body) =>
        requestSchema && assertMatchesSchema(requestSchema, body ?? {}, `The body of ${name}`),
      buildResponse(fixture) {
        if (!responseSchema) return '';
        const body = JSON.parse(JSON.stringify(fillRequiredFields(responseSchema, fixture)));
        assertMatchesSchema(responseSchema, body, `The fixture of ${name}`);
        return body;
      },
    };
  }
  throw new Error(`${method} ${url} is not in openapi.json`);
}
