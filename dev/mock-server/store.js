// The mock server's initial data.
import { randomUUID } from 'node:crypto';
import { addMonths, getMonthEnd } from '../../server/contract/dates.js';
import { RATE_CENTS_BY_CATEGORY } from '../../server/test/support/requestBodies.js';
import accounts from '../accounts.json' with { type: 'json' };
import { getCurrentDate } from './queries.js';

const START_DATE = '2020-01-01';
const START_TIMESTAMP = `${START_DATE}T15:00:00.000Z`;

function buildAffiliate(number, name, address, parentCouncil) {
  return {
    id: randomUUID(),
    number,
    name,
    type: parentCouncil ? 'local' : 'district_council',
    parentCouncilId: parentCouncil?.id ?? null,
    address,
    phone: '(312) 555-0100',
    email: `office@${parentCouncil ? 'local' : 'council'}${number}.example`,
    firstPctMonth: parentCouncil ? START_DATE : null,
    updatedAt: START_TIMESTAMP,
  };
}

function buildPosition(affiliate, title, personName, phone = null) {
  const [firstName] = personName.toLowerCase().split(' ');
  return {
    id: randomUUID(),
    affiliateId: affiliate.id,
    title,
    personName,
    phone,
    email: affiliate.email.replace('office', firstName),
    startDate: START_DATE,
    endDate: null,
  };
}

/** `paidMonthOffset` is the last paid month, relative to the current month. */
function buildMember(local, memberNumber, fullName, status, paidMonthOffset) {
  const id = randomUUID();
  const [firstName, lastName] = fullName.split(' ');
  const lastPaidMonth = addMonths(getCurrentDate(), paidMonthOffset);
  return {
    id,
    memberNumber,
    affiliateId: local.id,
    firstName,
    lastName,
    ssnLast4: `9${memberNumber.slice(-3)}`,
    status,
    classification: 'Journey worker',
    pctCategory: status === 'retired' ? 'retiree' : 'full',
    initiationDate: '2014-05-12',
    paidThrough: getMonthEnd(lastPaidMonth),
    phone: `(312) 555-01${memberNumber.slice(-2)}`,
    email: `member${memberNumber}@mail.example`,
    duesPayments: [0, -1, -2].map(monthOffset => ({
      id: randomUUID(),
      memberId: id,
      month: addMonths(lastPaidMonth, monthOffset),
      amountCents: 4600,
    })),
  };
}

/** A user without a `password` is invited. */
export function buildUser(values) {
  return {
    id: randomUUID(),
    authUid: randomUUID(),
    active: true,
    language: 'en',
    createdAt: new Date().toISOString(),
    ...values,
  };
}

export function createStore() {
  const council = buildAffiliate(
    '3',
    'Great Lakes District Council',
    '90 Union Avenue\nLakeshore, IL 60000',
  );
  const local214 = buildAffiliate(
    '214',
    'Lakeshore Building Laborers',
    '410 Foundry Street\nLakeshore, IL 60000',
    council,
  );
  const local88 = buildAffiliate(
    '88',
    'Riverbend Concrete Workers',
    '27 Depot Road\nRiverbend, IN 46300',
    council,
  );
  const affiliates = [local214, local88, council];

  return {
    affiliates,
    officerPositions: [
      buildPosition(local214, 'Business Manager', 'Ray Okafor', '(312) 555-0101'),
      buildPosition(local214, 'Secretary-Treasurer', accounts.officer.fullName, '(312) 555-0102'),
      buildPosition(local214, 'President', 'Elena Cruz', '(312) 555-0103'),
      buildPosition(local214, 'Vice President', 'Tom Becker'),
      buildPosition(local214, 'Recording Secretary', 'Pat Nguyen'),
      buildPosition(local88, 'Secretary-Treasurer', accounts.otherOfficer.fullName),
      buildPosition(local88, 'President', 'Irene Novak'),
      buildPosition(council, 'Business Manager', 'Gloria Whitfield'),
    ],
    users: Object.values(accounts).map(({ localNumber, ...account }) => {
      const local = affiliates.find(affiliate => affiliate.number === localNumber);
      return buildUser({ ...account, affiliateId: local?.id ?? null });
    }),
    members: [
      buildMember(local214, '2140381', 'Ana Marín', 'active', 0),
      buildMember(local214, '2140077', 'Leon Marsh', 'retired', -1),
      buildMember(local214, '2140290', 'Owen Martin', 'suspended', -5),
      buildMember(local214, '2140146', 'José Martínez', 'active', -1),
      buildMember(local214, '2140018', 'Mark O’Brien', 'withdrawn', -22),
      buildMember(local88, '0880031', 'Paula Marchetti', 'active', 0),
      buildMember(local88, '0880052', 'Victor Zielinski', 'active', -1),
    ],
    rates: Object.entries(RATE_CENTS_BY_CATEGORY).map(([category, rateCents]) => ({
      id: randomUUID(),
      category,
      rateCents,
      effectiveFrom: START_DATE,
    })),
    submissions: [],
    idempotencyKeys: [],
    sessions: [],
  };
}
