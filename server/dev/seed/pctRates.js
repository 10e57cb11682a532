import { faker } from '@faker-js/faker/locale/en';
import { addMonths } from '../../contract/dates.js';

const MONTHS_BETWEEN_INCREASES = 24;

// Newest first.
const RATE_HISTORY = [
  { full: 3500, reduced: 2000, apprentice: 1800, retiree: 500 },
  { full: 3350, reduced: 1900, apprentice: 1700, retiree: 450 },
];

/** Returns the rate schedule whose latest rates take effect in `latestMonth`. */
export function generatePctRates(latestMonth) {
  return RATE_HISTORY.flatMap((rateCentsByCategory, index) =>
    Object.entries(rateCentsByCategory).map(([category, rateCents]) => ({
      id: faker.string.uuid(),
      category,
      rateCents,
      effectiveFrom: addMonths(latestMonth, -index * MONTHS_BETWEEN_INCREASES),
    })),
  );
}
