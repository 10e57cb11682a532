// Valid form values and drafts, so that a test states only the values that matter to it.
import { RATE_CENTS_BY_CATEGORY, SIGNATURE_SVG } from '../../server/test/support/requestBodies';
import { createDraftsService } from '../../src/services/drafts.service';
import { createLocalDraft } from '../../src/services/localDraft';
import {
  createOfficerUpdateValues,
  officerUpdateFormRules,
} from '../../src/services/officerUpdateForm';
import { createPctFormRules, createPctValues } from '../../src/services/pctReportForm';
import { signContent } from '../../src/services/signatureValues';
import { validateSubmission } from '../../src/services/submissionValidation';

export const USER_ID = 'user-1';
export const AFFILIATE_ID = '00000000-0000-4000-8000-000000000214';

export const RATES = Object.entries(RATE_CENTS_BY_CATEGORY).map(([category, rateCents]) => ({
  category,
  rateCents,
  effectiveFrom: '2000-01-01',
}));

export const FORM_RULES_BY_KIND = {
  pct_report: createPctFormRules(RATES),
  officer_update: officerUpdateFormRules,
};

export function buildReportValues(overrides) {
  return {
    ...createPctValues({ affiliateId: AFFILIATE_ID, month: '2026-05-01' }),
    memberCounts: { full: '120', reduced: '', apprentice: '', retiree: '10' },
    ...overrides,
  };
}

export function buildUpdateValues(overrides) {
  return {
    ...createOfficerUpdateValues({
      affiliateId: AFFILIATE_ID,
      effectiveDate: '2026-06-01',
      changeType: 'add',
      title: 'Trustee',
    }),
    personName: 'Chris Dubois',
    reason: 'Elected at the May meeting',
    ...overrides,
  };
}

export function signValues(kind, values) {
  const content = FORM_RULES_BY_KIND[kind].buildContent(values);
  return { ...values, ...signContent(content, SIGNATURE_SVG) };
}

export function buildRequestBody({ kind, payload, serverVersion }, status) {
  const { requestBody, fieldErrors } = validateSubmission(FORM_RULES_BY_KIND[kind], payload, {
    status,
    version: serverVersion,
    currentDate: '2026-06-10',
  });
  if (fieldErrors) {
    throw new Error(`The payload has fieldErrors=${JSON.stringify(fieldErrors)}`);
  }
  return requestBody;
}

/** Returns a signed draft that is not stored yet. */
export function buildDraft({ kind = 'pct_report', serverRecord, ...values } = {}) {
  const buildValues = kind === 'pct_report' ? buildReportValues : buildUpdateValues;
  return createLocalDraft({ kind, serverRecord, payload: signValues(kind, buildValues(values)) });
}

/** Resolves to the queued draft. */
export async function enqueueDraft(draftsService, draft = buildDraft(), status = 'submitted') {
  await draftsService.enqueueDraft(draft, draft.payload, buildRequestBody(draft, status));
  return draftsService.findDraft(draft.localId);
}

/** Queues `draft` and records that the server rejected it. Resolves to the failed draft. */
export async function createFailedDraft(draftsService, draft = buildDraft()) {
  await enqueueDraft(draftsService, draft);
  await draftsService.failDraft(draft.localId, {
    code: 'version_conflict',
    serverMessage: 'Someone else changed this.',
    existingId: 'record-1',
  });
  return draftsService.findDraft(draft.localId);
}

/** Resolves to a new drafts service, as after a launch. */
export async function loadDraftsService(keyValueStore, userId = USER_ID) {
  const draftsService = createDraftsService(keyValueStore, userId);
  await draftsService.loadDrafts();
  return draftsService;
}

/** Resolves to the drafts that a launch would find. */
export async function readStoredDrafts(keyValueStore, userId) {
  const draftsService = await loadDraftsService(keyValueStore, userId);
  return draftsService.store.getState().drafts;
}
