import { faker } from '@faker-js/faker/locale/en';

/** Office hours of the date this many days before `currentDate` are past in every time zone. */
export const MIN_AGE_DAYS = 2;

/** Returns a time on `date` during North American office hours. */
export function generateTimestamp(date) {
  return faker.date.between({ from: `${date}T15:00:00Z`, to: `${date}T22:00:00Z` });
}
