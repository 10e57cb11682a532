import * as v from 'valibot';
import { ApiError } from './errors.js';

/** English text for each field error code. Schemas use the codes as messages; the app translates. */
export const FIELD_MESSAGES = {
  required: 'This is required.',
  invalid: 'This isn’t a valid value.',
  too_long: 'This is too long.',
  unsupported_characters: 'Remove the hidden or special characters.',
  name_length: 'Use 2 to 100 characters.',
  note_length: 'Use 2,000 characters or fewer.',
  email_invalid: 'Enter a valid e-mail address.',
  phone_invalid: 'Enter a valid phone number.',
  date_invalid: 'Choose a valid date.',
  month_invalid: 'Choose a month.',
  month_in_future: 'The month can’t be in the future.',
  month_without_rates: 'The International hasn’t set per-capita rates for this month.',
  member_count_range: 'Enter a whole number from 0 to 100,000.',
  lines_incomplete: 'Enter one count for each category.',
  amount_invalid: 'Enter an amount in dollars and cents, like 20.50.',
  rate_range: 'Enter a rate from $0 to $10,000.',
  adjustment_range: 'An adjustment can’t be more than $10,000,000.',
  adjustment_note_required: 'Add a note to explain this adjustment.',
  signature_required: 'Signature required',
  signature_invalid: 'This signature couldn’t be read. Sign again.',
  affiliate_required: 'Choose a local or council.',
  parent_council_invalid: 'Choose a district council. Only a local can have one.',
  council_has_locals: 'Move this council’s locals to another council first.',
  position_required: 'Choose the outgoing officer.',
  effective_date_too_old: 'The date can’t be more than 1 year in the past.',
  effective_date_before_start: 'The date can’t be before this officer took office.',
  query_too_short: 'Type at least 2 characters.',
  password_length: 'Use 15 to 128 characters.',
  password_incorrect: 'This isn’t your current password.',
  password_mismatch: 'The passwords don’t match.',
};

function getFieldCode(issue) {
  if (issue.message in FIELD_MESSAGES) {
    return issue.message;
  }
  return issue.input === undefined ? 'required' : 'invalid';
}

/** Returns the first field error code of each field path in valibot's `issues`. */
export function collectFieldErrors(issues) {
  const fieldErrors = {};
  for (const issue of issues) {
    fieldErrors[v.getDotPath(issue) ?? 'body'] ??= getFieldCode(issue);
  }
  return fieldErrors;
}

/** Returns the output of `schema` for `input`, or throws `validation_failed`. */
export function parseInput(schema, input) {
  const result = v.safeParse(schema, input);
  if (!result.success) {
    throw new ApiError('validation_failed', { fieldErrors: collectFieldErrors(result.issues) });
  }
  return result.output;
}
