// Inserts rows with valid defaults, so that a test states only the values that matter to it.
import { eq } from 'drizzle-orm';
import {
  affiliates,
  members,
  officerPositions,
  pctRates,
  users,
} from '../../src/db/schema/index.js';
import { hashPassword } from '../../src/features/auth/passwordHashing.js';
import { RATE_CENTS_BY_CATEGORY } from './requestBodies.js';
import { testServer } from './testServer.js';

let lastSequenceNumber = 1000;

function getNextSequenceNumber() {
  lastSequenceNumber += 1;
  return lastSequenceNumber;
}

async function insertRow(table, values) {
  const [row] = await testServer.db.insert(table).values(values).returning();
  return row;
}

export function createAffiliate(overrides) {
  return insertRow(affiliates, {
    number: String(getNextSequenceNumber()),
    name: 'Lakeshore Building Laborers',
    type: 'local',
    address: '410 Foundry Street\nLakeshore, IL 60000',
    firstPctMonth: '2026-01-01',
    ...overrides,
  });
}

/** An officer or staff member gets a new affiliate unless `affiliateId` is given. */
export async function createUser({ role = 'officer', affiliateId, password, ...overrides } = {}) {
  return insertRow(users, {
    email: `user${getNextSequenceNumber()}@union.example`,
    fullName: 'Dana Walsh',
    role,
    affiliateId: role === 'admin' ? null : (affiliateId ?? (await createAffiliate()).id),
    passwordHash: password && (await hashPassword(password)),
    ...overrides,
  });
}

export async function updateUserRow({ id }, values) {
  await testServer.db.update(users).set(values).where(eq(users.id, id));
}

export function createOfficerPosition(overrides) {
  return insertRow(officerPositions, {
    title: 'Recording Secretary',
    personName: 'Pat Nguyen',
    startDate: '2024-07-01',
    ...overrides,
  });
}

export function createMember(overrides) {
  return insertRow(members, {
    memberNumber: `900${getNextSequenceNumber()}`,
    firstName: 'Alex',
    lastName: 'Quinn',
    status: 'active',
    classification: 'Journey worker',
    pctCategory: 'full',
    initiationDate: '2014-05-12',
    paidThrough: '2026-06-30',
    ...overrides,
  });
}

/** Inserts one rate per category. */
export function createRates({ effectiveFrom = '2025-01-01', ...rateCentsOverrides } = {}) {
  const rows = Object.entries({ ...RATE_CENTS_BY_CATEGORY, ...rateCentsOverrides }).map(
    ([category, rateCents]) => ({ category, rateCents, effectiveFrom }),
  );
  return testServer.db.insert(pctRates).values(rows).returning();
}
