import fc from 'fast-check';
import * as v from 'valibot';
import { collectFieldErrors } from '../../contract/validation.js';

/** Takes the arguments of `fc.property`. The seed is fixed, so every run checks the same values. */
export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: 214, numRuns: 1000 });
}

/** Returns an empty object for valid `input`. */
export function getFieldErrors(schema, input) {
  return collectFieldErrors(v.safeParse(schema, input).issues ?? []);
}

/** Returns the error code of a single field's `value`, or undefined if it is valid. */
export function getFieldError(schema, value) {
  return getFieldErrors(v.object({ value: schema }), { value }).value;
}
