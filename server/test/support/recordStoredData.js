// Fills every table through the imports and the API, and records what the API then returns.
import { enqueueReminders } from '../../src/features/filing/reminders.service.js';
import { buildUserInput, PASSWORD } from './accountRequests.js';
import { createApiClient, readSuccessBody } from './apiClient.js';
import { importExample } from './importFiles.js';
import { buildOfficerUpdate, buildPctReport, RATE_CENTS_BY_CATEGORY } from './requestBodies.js';
import { dumpTables } from './storedDataFixtures.js';
import { createTestContext, testServer } from './testServer.js';

// Each table follows the ones that it references.
const TABLE_NAMES = [
  'affiliates',
  'officer_positions',
  'members',
  'dues_payments',
  'users',
  'sessions',
  'password_tokens',
  'pct_rates',
  'pct_reminders',
  'pct_reports',
  'pct_lines',
  'officer_updates',
  'idempotency_keys',
  'audit_events',
];

/** Creates a draft, a submitted, a returned and an accepted record from the four `bodies`. */
async function createInEveryStatus({ staff, officer, admin }, url, bodies) {
  const [draftBody, submittedBody, returnedBody, acceptedBody] = bodies;
  await readSuccessBody(staff.post(url, { ...draftBody, status: 'draft' }));
  const headers = { 'Idempotency-Key': `submitted-${url.slice(1)}` };
  const submitted = await readSuccessBody(officer.post(url, submittedBody, headers));
  const returned = await readSuccessBody(officer.post(url, returnedBody));
  await readSuccessBody(
    admin.post(`/review/${returned.id}/return`, { comment: 'Vérifiez la date.' }),
  );
  const accepted = await readSuccessBody(officer.post(url, acceptedBody));
  await readSuccessBody(admin.post(`/review/${accepted.id}/accept`, {}));
  return { url, headers, body: submittedBody, recordId: submitted.id };
}

/** Resolves to one committed request of each kind. */
async function createSubmissions(clients, { id: positionId, title }) {
  return [
    await createInEveryStatus(clients, '/pct-reports', [
      buildPctReport({ month: '2026-05-01' }),
      buildPctReport({ month: '2026-04-01', adjustmentCents: -2000, adjustmentNote: 'Refund 👷' }),
      buildPctReport({ month: '2026-03-01' }),
      buildPctReport({ month: '2026-02-01' }),
    ]),
    await createInEveryStatus(clients, '/officer-updates', [
      buildOfficerUpdate(),
      buildOfficerUpdate({ contactPhone: '(312) 555-0190', contactEmail: 'chris@mail.example' }),
      buildOfficerUpdate({ title: 'Safety Steward' }),
      buildOfficerUpdate({ changeType: 'replace', positionId, title, personName: 'Linh Nguyễn' }),
    ]),
  ];
}

async function recordResponses(admin) {
  const responseByUrl = {};
  async function recordResponse(url) {
    responseByUrl[url] = await readSuccessBody(admin.get(url));
  }
  for (const listUrl of ['/members?paidBefore=2100-01-01', '/pct-reports', '/officer-updates']) {
    const { items } = await readSuccessBody(admin.get(listUrl));
    for (const { id } of items) {
      await recordResponse(`${listUrl.split('?')[0]}/${id}`);
    }
  }
  // The search reads the SSN digits, which no response contains.
  for (const url of ['/affiliates', '/users', '/pct-rates', '/members?q=0042']) {
    await recordResponse(url);
  }
  return responseByUrl;
}

export async function recordStoredData() {
  for (const kindName of ['affiliates', 'officers', 'members', 'dues']) {
    await importExample(kindName);
  }
  const admin = await createApiClient({
    role: 'admin',
    fullName: 'Alicia Romero',
    password: PASSWORD,
  });
  const { items } = await readSuccessBody(admin.get('/affiliates'));
  const { id: affiliateId, officers } = items.find(affiliate => affiliate.number === '214');
  const officer = await createApiClient({ affiliateId, language: 'fr', password: PASSWORD });
  const staff = await createApiClient({ role: 'staff', fullName: 'Sam Patel', affiliateId });
  await readSuccessBody(officer.post('/users', buildUserInput()));
  for (const [category, rateCents] of Object.entries(RATE_CENTS_BY_CATEGORY)) {
    await readSuccessBody(
      admin.post('/pct-rates', { category, rateCents, effectiveFrom: '2025-01-01' }),
    );
  }
  const committedRequests = await createSubmissions({ staff, officer, admin }, officers[0]);
  await readSuccessBody(officer.post(`/users/${staff.user.id}/deactivate`));
  await enqueueReminders({ ...createTestContext(), currentDate: '2026-06-18' });

  return {
    committedRequests,
    responseByUrl: await recordResponses(admin),
    rowsByTable: await dumpTables(testServer.config.databaseUrl, TABLE_NAMES),
  };
}
