import { buildSample, listAlternatives } from './sample-requests.js';

/** JSON.stringify overflows the stack on this depth, so the text replaces a marker in the body. */
export const DEEP_NESTING = {
  marker: '<deep nesting>',
  json: '['.repeat(20_000) + ']'.repeat(20_000),
};

const BAD_TEXTS = {
  'a NUL character': 'a\0b',
  'only a NUL character': '\0',
  '5,000 characters': 'x'.repeat(5000),
  '400 digits': '9'.repeat(400),
};

const BAD_JSON_VALUES = {
  ...BAD_TEXTS,
  'an unpaired surrogate': 'a\ud800b',
  'a huge number': 1e308,
  'a huge negative number': -1e308,
  'an integer above 2^63': 2 ** 64,
  'an object': { unexpected: { $gt: '' } },
  'an array': [[]],
  'deep nesting': DEEP_NESTING.marker,
};

/** Yields `{path, replace}` for `schema` and each field in it; `replace(value)` returns the input. */
function* walkFields(schema, path) {
  yield { path, replace: (value) => value };

  const [{ properties = {}, items }] = listAlternatives(schema);
  for (const [name, field] of Object.entries(properties)) {
    for (const child of walkFields(field, `${path}.${name}`)) {
      const replace = (value) => ({ ...buildSample(schema), [name]: child.replace(value) });
      yield { path: child.path, replace };
    }
  }
  for (const child of items ? walkFields(items, `${path}[0]`) : []) {
    yield { path: child.path, replace: (value) => [child.replace(value)] };
  }
}

export function buildSampleRequest(schemas) {
  return Object.fromEntries(
    Object.entries(schemas).map(([part, schema]) => [part, buildSample(schema)]),
  );
}

/** Lists `{path, isInBody, buildRequest(value)}` for every field of a request, and its whole body. */
export function listFields(schemas) {
  const sample = buildSampleRequest(schemas);
  return Object.entries(schemas).flatMap(([part, schema]) =>
    [...walkFields(schema, part)]
      .filter(({ path }) => path !== 'params' && path !== 'query')
      .map(({ path, replace }) => ({
        path,
        isInBody: part === 'body',
        buildRequest: (value) => ({ ...sample, [part]: replace(value) }),
      })),
  );
}

/** Lists `{description, request}` for each pair of a field and a value that no field accepts. */
export function listBadRequests(schemas) {
  return listFields(schemas).flatMap(({ path, isInBody, buildRequest }) =>
    Object.entries(isInBody ? BAD_JSON_VALUES : BAD_TEXTS).map(([valueName, value]) => ({
      description: `${path} with ${valueName}`,
      request: buildRequest(value),
    })),
  );
}
