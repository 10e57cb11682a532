import { faker } from '@faker-js/faker/locale/en';
import { addDays, addMonths, getMonthEnd } from '../../contract/dates.js';
import { FIXED_MEMBER_BY_NUMBER } from './data/local214.js';
import { buildEmail, generateName, generatePhone } from './people.js';

const STATUS_WEIGHTS = { active: 89, retired: 6, suspended: 3, withdrawn: 2 };
const WORKING_CATEGORY_WEIGHTS = { full: 83, reduced: 6, apprentice: 11 };

// The last paid month, relative to the current month. A repeated value is more frequent.
const PAID_MONTH_OFFSETS_BY_STATUS = {
  active: [-2, -1, -1, -1, 0, 0, 0, 0, 0, 1, 2],
  retired: [-1, 0, 0, 2],
  suspended: [-4, -5, -6, -8, -11],
  withdrawn: [-13, -17, -22, -30, -41],
};

const CLASSIFICATIONS_BY_CATEGORY = {
  full: [
    'Journey worker',
    'Journey worker',
    'Journey worker',
    'Foreman',
    'Mason tender',
    'Pipelayer',
    'Concrete finisher',
  ],
  reduced: ['Flagger', 'Yard worker', 'Site security'],
  apprentice: ['Apprentice, first year', 'Apprentice, second year'],
  retiree: ['Journey worker', 'Foreman'],
};

// Days from initiation to `paidThrough`. Each minimum exceeds the length of the dues history.
const TENURE_DAYS_BY_CATEGORY = {
  full: { min: 800, max: 11_000 },
  reduced: { min: 400, max: 7000 },
  apprentice: { min: 200, max: 700 },
  retiree: { min: 9000, max: 16_000 },
};

function pickWeightedKey(weightByKey) {
  return faker.helpers.weightedArrayElement(
    Object.entries(weightByKey).map(([value, weight]) => ({ value, weight })),
  );
}

function generateMember(local, memberNumber, currentDate) {
  const {
    firstName,
    lastName,
    status = pickWeightedKey(STATUS_WEIGHTS),
    pctCategory = status === 'retired' ? 'retiree' : pickWeightedKey(WORKING_CATEGORY_WEIGHTS),
    paidMonthOffset = faker.helpers.arrayElement(PAID_MONTH_OFFSETS_BY_STATUS[status]),
    ...otherFixedValues
  } = FIXED_MEMBER_BY_NUMBER[memberNumber] ?? generateName();
  const paidThrough = getMonthEnd(addMonths(currentDate, paidMonthOffset));
  const email = buildEmail(`${firstName} ${lastName}`, 'mail.example');
  return {
    id: faker.string.uuid(),
    memberNumber,
    affiliateId: local.id,
    firstName,
    lastName,
    ssnLast4: faker.string.numeric(4),
    status,
    classification: faker.helpers.arrayElement(CLASSIFICATIONS_BY_CATEGORY[pctCategory]),
    pctCategory,
    initiationDate: addDays(paidThrough, -faker.number.int(TENURE_DAYS_BY_CATEGORY[pctCategory])),
    paidThrough,
    phone: faker.datatype.boolean(0.92) ? generatePhone(local.areaCode) : null,
    email: faker.datatype.boolean(0.75) ? email : null,
    ...otherFixedValues,
  };
}

/** @param {{ id: string, number: string, areaCode: string, memberCount: number }} local */
export function generateMembers(local, currentDate) {
  return Array.from({ length: local.memberCount }, (_, index) => {
    const memberNumber = local.number.padStart(3, '0') + String(index + 1).padStart(4, '0');
    return generateMember(local, memberNumber, currentDate);
  });
}
