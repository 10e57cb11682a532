import { faker } from '@faker-js/faker/locale/en';
import { WEIGHTED_NAME_GROUPS } from './data/names.js';

// Unicode normalization does not separate the stroke from these letters.
const ASCII_BY_STROKED_LETTER = { đ: 'd', ł: 'l', ø: 'o' };

export function generateName() {
  const { firstNames, lastNames } = faker.helpers.weightedArrayElement(WEIGHTED_NAME_GROUPS);
  return {
    firstName: faker.helpers.arrayElement(firstNames),
    lastName: faker.helpers.arrayElement(lastNames),
  };
}

export function generateFullName() {
  const { firstName, lastName } = generateName();
  return `${firstName} ${lastName}`;
}

/** Returns a number from 555-0101 to 555-0199, a range that is reserved for fictional use. */
export function generatePhone(areaCode) {
  return `(${areaCode}) 555-0${faker.number.int({ min: 101, max: 199 })}`;
}

/** "José O’Neill" → ['jose', 'oneill'] */
export function toAsciiWords(fullName) {
  return fullName
    .toLowerCase()
    .normalize('NFD')
    .replace(/[^a-z ]/g, character => ASCII_BY_STROKED_LETTER[character] ?? '')
    .split(' ');
}

export function buildEmail(fullName, domain) {
  return `${toAsciiWords(fullName).join('.')}@${domain}`;
}
