// Building blocks of response schemas. Objects are strict, so a test fails on an undeclared field.
import * as v from 'valibot';

export const integerSchema = v.pipe(v.number(), v.integer());

export const nullableTextSchema = v.nullable(v.string());

/** Returns an object schema that openapi.json lists as the component `name`. */
export function createNamedSchema(name, entries) {
  return v.pipe(v.strictObject(entries), v.title(name));
}

export function createPageSchema(name, itemSchema, otherEntries) {
  return createNamedSchema(name, {
    items: v.array(itemSchema),
    page: integerSchema,
    hasMore: v.boolean(),
    ...otherEntries,
  });
}
