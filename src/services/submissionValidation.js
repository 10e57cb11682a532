// Turns a form's raw values into a request body, by the schema that the server applies.
import * as v from 'valibot';
import { collectFieldErrors } from '../../server/contract/validation';
import { getSignatureFields } from './signatureValues';

/**
 * @typedef {object} FormRules What differs between the two kinds of form.
 * @property {(values: object) => object} buildContent The part of the body that a signature covers.
 * @property {(currentDate: string) => object} createInputSchema
 * @property {(content: object) => Record<string, string>} findReferenceErrors Field errors that
 *   depend on the cached rates or directory.
 * @property {Record<string, string>} [fieldNameByPath] For form fields that differ from the body's.
 */

/** Returns `{ requestBody }`, or `{ fieldErrors }` with an error code for each form field name. */
export function validateSubmission(rules, values, { status, version, currentDate }) {
  const content = rules.buildContent(values);
  const signatureFields = status === 'submitted' ? getSignatureFields(values, content) : {};
  const body = { ...content, ...signatureFields, status, version: version ?? undefined };
  const result = v.safeParse(rules.createInputSchema(currentDate), body);

  const errorEntries = Object.entries({
    ...rules.findReferenceErrors(content),
    ...collectFieldErrors(result.issues ?? []),
    ...(content.affiliateId ? {} : { affiliateId: 'affiliate_required' }),
  }).map(([path, code]) => [rules.fieldNameByPath?.[path] ?? path, code]);

  return errorEntries.length > 0
    ? { fieldErrors: Object.fromEntries(errorEntries) }
    : { requestBody: result.output };
}
