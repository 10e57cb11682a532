import { faker } from '@faker-js/faker/locale/en';
import accounts from '../../../dev/accounts.json' with { type: 'json' };
import { STANDARD_OFFICER_TITLES } from '../../contract/enums.js';
import { COUNCIL_ROWS, LOCAL_ROWS_BY_COUNCIL, STREET_NAMES } from './data/affiliates.js';
import { LOCAL_214 } from './data/local214.js';
import { buildEmail, generateFullName, generatePhone } from './people.js';
import { generateTimestamp } from './timestamps.js';

const ROSTER_TITLES = [...STANDARD_OFFICER_TITLES, 'Executive Board'];
// Only the highest-ranking officers have contact details in the directory.
const CONTACT_OFFICER_COUNT = 6;

const FIXED_VALUES_BY_DOMAIN = {
  'local214.example': LOCAL_214,
  'local88.example': {
    officerNameByTitle: { 'Secretary-Treasurer': accounts.otherOfficer.fullName },
  },
};

function generateStreetAddress() {
  return `${faker.number.int({ min: 12, max: 4800 })} ${faker.helpers.arrayElement(STREET_NAMES)}`;
}

function generateOfficers({ id, domain, areaCode }, startDate) {
  return ROSTER_TITLES.map((title, rank) => {
    const personName =
      FIXED_VALUES_BY_DOMAIN[domain]?.officerNameByTitle[title] ?? generateFullName();
    const hasContactDetails = rank < CONTACT_OFFICER_COUNT;
    return {
      id: faker.string.uuid(),
      affiliateId: id,
      title,
      personName,
      phone: hasContactDetails ? generatePhone(areaCode) : null,
      email: hasContactDetails ? buildEmail(personName, domain) : null,
      startDate,
      endDate: null,
    };
  });
}

function generateAffiliate(type, [number, name, city, areaCode, memberCount], termStartDate) {
  const domain = `${type === 'local' ? 'local' : 'council'}${number}.example`;
  const streetAddress = FIXED_VALUES_BY_DOMAIN[domain]?.streetAddress ?? generateStreetAddress();
  const affiliate = {
    id: faker.string.uuid(),
    number,
    name,
    type,
    parentCouncilId: null,
    address: `${streetAddress}\n${city}`,
    phone: `(${areaCode}) 555-0100`,
    email: `office@${domain}`,
    firstPctMonth: null,
    updatedAt: generateTimestamp(termStartDate),
    domain,
    areaCode,
    memberCount,
  };
  return { ...affiliate, officers: generateOfficers(affiliate, termStartDate) };
}

/**
 * Returns each council, followed by its locals. Besides its columns, an affiliate has the inputs
 * of the other generators: `domain`, `areaCode`, `memberCount` and `officers`.
 */
export function generateAffiliates({ termStartDate, firstPctMonth }) {
  return COUNCIL_ROWS.flatMap(councilRow => {
    const council = generateAffiliate('district_council', councilRow, termStartDate);
    const locals = LOCAL_ROWS_BY_COUNCIL[council.number].map(localRow => ({
      ...generateAffiliate('local', localRow, termStartDate),
      parentCouncilId: council.id,
      firstPctMonth,
    }));
    return [council, ...locals];
  });
}
