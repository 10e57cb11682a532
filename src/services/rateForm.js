// The rate form's values and rules. It has one month, and one amount for each category.
import * as v from 'valibot';
import { PCT_CATEGORIES } from '../../server/contract/enums';
import { ApiError, createFieldError } from '../../server/contract/errors';
import { monthSchema } from '../../server/contract/fields';
import { parseDollarsToCents } from '../../server/contract/money';
import { findRate, rateCentsSchema } from '../../server/contract/pctRates';

// A blank amount becomes undefined, and leaves its category's rate unchanged.
const amountSchema = v.pipe(
  v.string(),
  v.transform(text => (text.trim() === '' ? undefined : parseDollarsToCents(text))),
  v.undefinedable(rateCentsSchema),
);

export function createRateFormValues(effectiveFrom) {
  return { effectiveFrom, ...Object.fromEntries(PCT_CATEGORIES.map(category => [category, ''])) };
}

/** A report needs every rate, so an amount is required unless `rates` has one for the month. */
export function createRateFormSchema(rates) {
  const requireRate = category =>
    v.forward(
      v.partialCheck(
        [['effectiveFrom'], [category]],
        values =>
          values[category] !== undefined ||
          Boolean(findRate(rates, category, values.effectiveFrom)),
        'rates:form.amountRequired',
      ),
      [category],
    );
  return v.pipe(
    v.object({ effectiveFrom: monthSchema, ...v.entriesFromList(PCT_CATEGORIES, amountSchema) }),
    ...PCT_CATEGORIES.map(requireRate),
  );
}

/** Converts the schema's output to one rate for each amount. Throws a field error if it has none. */
export function convertValuesToRates({ effectiveFrom, ...centsByCategory }) {
  const rates = PCT_CATEGORIES.filter(category => centsByCategory[category] !== undefined).map(
    category => ({ category, rateCents: centsByCategory[category], effectiveFrom }),
  );
  if (rates.length === 0) {
    throw createFieldError(PCT_CATEGORIES[0], 'rates:form.noAmounts');
  }
  return rates;
}

export function createDuplicateRatesError(rates) {
  const entries = rates.map(({ category }) => [category, 'rates:form.duplicate']);
  return new ApiError('duplicate_rate', { fieldErrors: Object.fromEntries(entries) });
}

/**
 * Returns the `newRates` that `savedRates` lacks. Throws if `savedRates` has another amount for
 * the same category and month.
 */
export function listUnsavedRates(savedRates, newRates) {
  const findSavedRate = ({ category, effectiveFrom }) =>
    savedRates.find(rate => rate.category === category && rate.effectiveFrom === effectiveFrom);
  const unsavedRates = newRates.filter(rate => findSavedRate(rate)?.rateCents !== rate.rateCents);
  const duplicateRates = unsavedRates.filter(findSavedRate);
  if (duplicateRates.length > 0) {
    throw createDuplicateRatesError(duplicateRates);
  }
  return unsavedRates;
}
