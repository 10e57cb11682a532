// A valid request, with every declared field, for each operation in openapi.json.
import { buildUserInput, NEW_PASSWORD, PASSWORD } from './accountRequests.js';
import {
  createAffiliate,
  createMember,
  createOfficerPosition,
  createRates,
  createUser,
} from './factories.js';
import { issueLinkToken } from './linkTokens.js';
import { buildOfficerUpdate, buildPctReport } from './requestBodies.js';
import { TEST_START_TIME, testServer } from './testServer.js';

const MONTH = '2026-05-01';

let lastRateYear = 2030;

/** Rates belong to no affiliate, so each sample needs a month of its own. */
function getUnusedRateMonth() {
  lastRateYear += 1;
  return `${lastRateYear}-01-01`;
}

function createLinkToken({ user }) {
  return issueLinkToken(testServer, user.id, 'invite');
}

async function createStaffId({ affiliateId }, overrides) {
  return (await createUser({ role: 'staff', affiliateId, ...overrides })).id;
}

function buildUserBody({ affiliateId }) {
  return buildUserInput({ email: `${affiliateId}@union.example`, affiliateId });
}

async function buildAffiliateBody() {
  const council = await createAffiliate({ type: 'district_council' });
  return {
    number: council.number,
    name: 'River Valley Laborers',
    type: 'local',
    parentCouncilId: council.id,
    address: '12 Mill Road',
    phone: '312-555-0100',
    email: 'office@union.example',
    firstPctMonth: MONTH,
  };
}

async function buildReplacementUpdate({ affiliateId }) {
  return buildOfficerUpdate({
    changeType: 'replace',
    positionId: (await createOfficerPosition({ affiliateId })).id,
    contactPhone: '312-555-0101',
    contactEmail: 'chris@union.example',
  });
}

function buildAdjustedReport() {
  return buildPctReport({ month: MONTH, adjustmentCents: -2000, adjustmentNote: 'Billed twice' });
}

function buildSubmissionSamples(path, buildFields, otherFilters) {
  async function buildBody(owner, status = 'submitted') {
    const { affiliateId } = owner;
    return {
      ...(await buildFields(owner)),
      status,
      affiliateId,
      signedAt: TEST_START_TIME,
      version: 1,
    };
  }

  async function createRecordId(owner, status) {
    return (await owner.post(path, await buildBody(owner, status))).body.id;
  }

  return {
    [`GET ${path}`]: ({ affiliateId, user }) => ({
      query: { status: 'submitted', affiliateId, authorId: user.id, page: 1, ...otherFilters },
    }),
    [`POST ${path}`]: async owner => ({ body: await buildBody(owner) }),
    [`GET ${path}/{id}`]: async owner => ({ id: await createRecordId(owner, 'submitted') }),
    [`GET ${path}/{id}/pdf`]: async owner => ({ id: await createRecordId(owner, 'submitted') }),
    [`PUT ${path}/{id}`]: async owner => ({
      id: await createRecordId(owner, 'draft'),
      body: await buildBody(owner),
    }),
    [`DELETE ${path}/{id}`]: async owner => ({ id: await createRecordId(owner, 'draft') }),
  };
}

const reportSamples = buildSubmissionSamples('/pct-reports', buildAdjustedReport, { month: MONTH });
const updateSamples = buildSubmissionSamples('/officer-updates', buildReplacementUpdate);

/**
 * Each function takes `owner`, the client of an officer of a new affiliate. It creates the records
 * that the request needs in that affiliate, and returns `{ id, query, body }`.
 */
export const SAMPLE_BUILDER_BY_OPERATION = {
  'GET /health': () => ({}),
  'POST /auth/login': async () => ({
    body: { email: (await createUser({ password: PASSWORD })).email, password: PASSWORD },
  }),
  'POST /auth/refresh': ({ tokens }) => ({ body: { refreshToken: tokens.refreshToken } }),
  'POST /auth/logout': ({ tokens }) => ({ body: { refreshToken: tokens.refreshToken } }),
  'POST /auth/forgot': ({ user }) => ({ body: { email: user.email } }),
  'POST /auth/set-password': async owner => ({
    body: { token: await createLinkToken(owner), password: NEW_PASSWORD },
  }),
  'POST /auth/change-password': () => ({
    body: { currentPassword: PASSWORD, newPassword: NEW_PASSWORD },
  }),
  'GET /set-password': async owner => ({ query: { token: await createLinkToken(owner) } }),
  'POST /set-password': async owner => ({
    body: {
      token: await createLinkToken(owner),
      password: NEW_PASSWORD,
      confirmation: NEW_PASSWORD,
    },
  }),
  'GET /profile': () => ({}),
  'PUT /profile': () => ({ body: { language: 'fr' } }),
  'GET /users': ({ affiliateId }) => ({ query: { q: 'Walsh', affiliateId, page: 1 } }),
  'POST /users': owner => ({ body: buildUserBody(owner) }),
  'GET /users/{id}': async owner => ({ id: await createStaffId(owner) }),
  'PUT /users/{id}': async owner => ({
    id: await createStaffId(owner),
    body: buildUserBody(owner),
  }),
  'POST /users/{id}/deactivate': async owner => ({ id: await createStaffId(owner) }),
  'POST /users/{id}/reactivate': async owner => ({
    id: await createStaffId(owner, { active: false }),
  }),
  'POST /users/{id}/invite': async owner => ({ id: await createStaffId(owner) }),
  'GET /affiliates': () => ({}),
  'POST /affiliates': async () => ({ body: await buildAffiliateBody() }),
  'GET /affiliates/{id}': ({ affiliateId }) => ({ id: affiliateId }),
  'PUT /affiliates/{id}': async ({ affiliateId }) => ({
    id: affiliateId,
    body: await buildAffiliateBody(),
  }),
  'GET /members': ({ affiliateId }) => ({
    query: {
      q: 'Quinn',
      status: 'active',
      paidThrough: '2026-01-31',
      paidBefore: '2026-12-31',
      affiliateId,
      page: 1,
    },
  }),
  'GET /members/{id}': async ({ affiliateId }) => ({
    id: (await createMember({ affiliateId })).id,
  }),
  'GET /pct-rates': () => ({}),
  'POST /pct-rates': () => ({
    body: { category: 'full', rateCents: 3600, effectiveFrom: getUnusedRateMonth() },
  }),
  'DELETE /pct-rates/{id}': async () => ({
    id: (await createRates({ effectiveFrom: getUnusedRateMonth() }))[0].id,
  }),
  ...reportSamples,
  ...updateSamples,
  'GET /review-queue': () => ({ query: { kind: 'pct_report', page: 1 } }),
  'POST /review/{id}/accept': async owner => ({
    ...(await updateSamples['GET /officer-updates/{id}'](owner)),
    body: { version: 1 },
  }),
  'POST /review/{id}/return': async owner => ({
    ...(await reportSamples['GET /pct-reports/{id}'](owner)),
    body: { version: 1, comment: 'Check the retirees' },
  }),
  'GET /pct-roster-counts': ({ affiliateId }) => ({ query: { affiliateId } }),
  'GET /pct-filing-status': () => ({ query: { month: MONTH } }),
  'GET /pct-filing-status.csv': () => ({ query: { month: MONTH } }),
};
