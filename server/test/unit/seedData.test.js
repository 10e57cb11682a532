import { beforeAll, describe, expect, test } from 'vitest';
import { addMonths, getMonthEnd } from '../../contract/dates.js';
import { SUBMISSION_STATUSES } from '../../contract/enums.js';
import { createOfficerUpdateInputSchema } from '../../contract/officerUpdates.js';
import { assertCurrentRates } from '../../contract/pctRates.js';
import { createPctReportInputSchema } from '../../contract/pctReports.js';
import { parseInput } from '../../contract/validation.js';
import { generateSeedData } from '../../dev/seed/generateSeedData.js';
import { buildLines } from '../support/requestBodies.js';

function toRequestBody({ status, signedAt, ...content }) {
  return {
    ...content,
    status: status === 'draft' ? 'draft' : 'submitted',
    signedAt: signedAt?.toISOString(),
  };
}

function listIdentities(seedData) {
  return Object.values(seedData)
    .flat()
    .map(({ id, lastName, personName }) => [id, lastName, personName].join());
}

test('generates the same rows for the same date', () => {
  expect(generateSeedData('2026-06-10')).toEqual(generateSeedData('2026-06-10'));
});

test('generates the same ids and names on different dates', () => {
  expect(listIdentities(generateSeedData('2026-06-10'))).toEqual(
    listIdentities(generateSeedData('2029-01-31')),
  );
});

test.each(['pctReports', 'officerUpdates'])('generates %s in every status', tableName => {
  const statuses = generateSeedData('2026-06-10')[tableName].map(({ status }) => status);

  expect(new Set(statuses)).toEqual(new Set(SUBMISSION_STATUSES));
});

describe.each(['2027-01-01', '2027-03-01', '2027-12-31', '2028-02-29'])('on %s', currentDate => {
  let seedData;

  beforeAll(() => {
    seedData = generateSeedData(currentDate);
  });

  test('no timestamp is in the future in any time zone', () => {
    const earliestMidnight = new Date(`${currentDate}T00:00:00+14:00`);

    const values = Object.values(seedData).flat().flatMap(Object.values);

    expect(values.filter(value => value instanceof Date && value > earliestMidnight)).toEqual([]);
  });

  test('every member was initiated in the past', () => {
    expect(seedData.members.filter(member => member.initiationDate > currentDate)).toEqual([]);
  });

  test('every paidThrough is the last day of a month', () => {
    const dates = [...new Set(seedData.members.map(member => member.paidThrough))];

    expect(dates).toEqual(dates.map(getMonthEnd));
  });

  test.each([-13, 0, 120])('the current rates apply at a month offset of %i', monthOffset => {
    const month = addMonths(currentDate, monthOffset);
    const lines = buildLines({}, { full: 3500, reduced: 2000, apprentice: 1800, retiree: 500 });

    expect(() => assertCurrentRates(seedData.pctRates, { month, lines })).not.toThrow();
  });

  test.each([
    ['pctReports', createPctReportInputSchema(currentDate)],
    ['officerUpdates', createOfficerUpdateInputSchema(currentDate)],
  ])('all %s pass request validation, signatures included', (tableName, inputSchema) => {
    for (const submission of seedData[tableName]) {
      expect(() => parseInput(inputSchema, toRequestBody(submission))).not.toThrow();
    }
  });
});
