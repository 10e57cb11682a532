import { faker } from '@faker-js/faker/locale/en';
import { addMonths } from '../../contract/dates.js';
import { generateAffiliates } from './affiliates.js';
import { generateMembers } from './members.js';
import { applyAcceptedUpdates, generateOfficerUpdates } from './officerUpdates.js';
import { generatePctRates } from './pctRates.js';
import { generatePctReports, REPORT_MONTH_COUNT } from './pctReports.js';
import { generateAdmin, generateLocalUsers } from './users.js';

const RANDOM_SEED = 214;

function populateLocal(local, { admin, termStartDate, currentDate }) {
  const users = generateLocalUsers(local, termStartDate);
  const actorByRole = {
    admin,
    officer: users.find(user => user.role === 'officer'),
    staff: users.find(user => user.role === 'staff'),
  };
  return { ...local, users, actorByRole, members: generateMembers(local, currentDate) };
}

/**
 * Returns the seed's rows by table. Dates are relative to `currentDate`; ids and names are the
 * same on every date.
 */
export function generateSeedData(currentDate) {
  faker.seed(RANDOM_SEED);
  const termStartDate = `${Number(currentDate.slice(0, 4)) - 2}-07-01`;
  const firstPctMonth = addMonths(currentDate, -REPORT_MONTH_COUNT);

  const rates = generatePctRates(termStartDate);
  const admin = generateAdmin(termStartDate);
  const affiliates = generateAffiliates({ termStartDate, firstPctMonth });
  const locals = affiliates
    .filter(affiliate => affiliate.type === 'local')
    .map(local => populateLocal(local, { admin, termStartDate, currentDate }));
  const pctReports = locals.flatMap(local => generatePctReports(local, { rates, currentDate }));
  const officerUpdates = locals.flatMap(local => generateOfficerUpdates(local, currentDate));
  const electedPositions = affiliates.flatMap(affiliate => affiliate.officers);

  // Each table follows the tables that it refers to.
  return {
    affiliates,
    officerPositions: applyAcceptedUpdates(electedPositions, officerUpdates),
    users: [admin, ...locals.flatMap(local => local.users)],
    members: locals.flatMap(local => local.members),
    pctRates: rates,
    pctReports,
    pctLines: pctReports.flatMap(report => report.lines),
    officerUpdates,
    auditEvents: [...pctReports, ...officerUpdates].flatMap(({ auditEvents }) => auditEvents),
  };
}
