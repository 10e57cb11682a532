// Ways to corrupt a sample request. A mutation is `{ description, mutate(request) }`.

const TEXT_VALUES = [
  '',
  ' ',
  'text with a NUL \u0000',
  'text with a lone surrogate \uD800',
  'text with a\r\nline break',
  'x'.repeat(3000),
  "%_\\'; --",
  'constructor',
  '<svg onload="alert(1)"><path d="M0 0L9 9"/></svg>',
  '00000000-0000-4000-8000-000000000000',
  '99999999999999999999',
  '2026-02-30',
  '2026-13-01',
  '0000-01-01',
  '9999-12-01',
  '2026-02-30T12:00:00Z',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-23:59',
];

const QUERY_VALUES = [...TEXT_VALUES, undefined, -1, 1.5];

const BODY_VALUES = [...QUERY_VALUES, null, true, 2 ** 31, 1e308, [], [null], {}, { length: 1 }];

/** Returns the key path of every field in `value`. The first item stands for a whole array. */
function listKeyPaths(value) {
  if (typeof value !== 'object') {
    return [];
  }
  const keys = Array.isArray(value) ? [0] : Object.keys(value);
  return keys.flatMap(key => [
    [key],
    ...listKeyPaths(value[key]).map(keyPath => [key, ...keyPath]),
  ]);
}

function replaceValue(container, [key, ...otherKeys], value) {
  const newValue = otherKeys.length === 0 ? value : replaceValue(container[key], otherKeys, value);
  return Array.isArray(container)
    ? container.with(key, newValue)
    : { ...container, [key]: newValue };
}

/** Returns the mutation that sets `keyPath` of a request, such as ['body', 'month'], to `value`. */
export function createMutation(keyPath, value) {
  return {
    description: `${keyPath.join('.')}=${JSON.stringify(value)?.slice(0, 60)}`,
    mutate: request => replaceValue(request, keyPath, value),
  };
}

/** Returns one mutation for each combination of a field of `request` and an unexpected value. */
export function listFieldMutations(request) {
  return Object.entries({ query: QUERY_VALUES, body: BODY_VALUES }).flatMap(([partName, values]) =>
    listKeyPaths(request[partName]).flatMap(keyPath =>
      values.map(value => createMutation([partName, ...keyPath], value)),
    ),
  );
}
