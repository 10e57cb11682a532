// Makes the real services write every kind of key to an empty device.
import accounts from '../../dev/accounts.json';
import { getFormatters } from '../../server/contract/formatters';
import { setLanguageChoice } from '../../src/config/languageChoice';
import { createAppServices } from '../../src/services/appServices';
import { convertUpdateToValues } from '../../src/services/officerUpdateForm';
import { convertReportToValues } from '../../src/services/pctReportForm';
import { createResourceServices } from '../../src/services/resourceServices';
import { UNSIGNED_VALUES } from '../../src/services/signatureValues';
import { getUserKeyPrefix } from '../../src/services/storage';
import { buildDraft, createFailedDraft, enqueueDraft } from '../support/draftFactories';
import { createMemoryKeyValueStore, createMemoryTokenStore } from '../support/memoryAdapters';

const INVALID_VALUES_BY_KIND = {
  pct_report: { adjustmentAmount: '12,,5', adjustmentNote: 'Cuotas de Nguyễn 👷\n"abril"' },
  officer_update: { personName: 'Z', contactEmail: 'zoë@' },
};

const CONVERTER_BY_KIND = {
  pct_report: report => convertReportToValues(report, getFormatters('en')),
  officer_update: convertUpdateToValues,
};

/** Writes an invalid, a queued, a corrected, a failed and a replaced draft. */
async function writeDrafts(draftsService, returnedRecord) {
  const { kind, affiliateId } = returnedRecord;
  const buildNewDraft = () => buildDraft({ kind, affiliateId });
  const draft = buildNewDraft();
  const invalidValues = { ...draft.payload, ...UNSIGNED_VALUES, ...INVALID_VALUES_BY_KIND[kind] };
  await draftsService.saveDraft(draft, invalidValues);
  await enqueueDraft(draftsService, buildNewDraft());
  const values = CONVERTER_BY_KIND[kind](returnedRecord);
  await enqueueDraft(draftsService, buildDraft({ kind, serverRecord: returnedRecord, ...values }));
  await createFailedDraft(draftsService, buildNewDraft());
  const { localId } = await createFailedDraft(draftsService, buildNewDraft());
  await draftsService.replaceDraft(localId, null);
}

async function writeCache(offlineCache, services, affiliateId) {
  const saveEntry = (queryKey, data) =>
    offlineCache.saveEntry({ queryKey, data, updatedAt: Date.now() });
  const page = await services.submissionsService.listSubmissions('pct_report', { affiliateId });
  await saveEntry(['directory'], await services.affiliatesService.getDirectory());
  await saveEntry(['rates'], await services.ratesService.getRateSchedule());
  await saveEntry(['submissionList', 'pct_report', { affiliateId }], {
    pages: [page],
    pageParams: [1],
  });
}

/** Resolves to the parsed value of each key. */
export async function recordDeviceStorage(mockServer) {
  const keyValueStore = createMemoryKeyValueStore();
  const { sessionService, getDraftsService } = createAppServices({
    apiBaseUrl: mockServer.url,
    tokenStore: createMemoryTokenStore(),
    keyValueStore,
  });
  const { email, password } = accounts.officer;
  await setLanguageChoice(keyValueStore, 'es');
  await sessionService.signIn({ email, password });
  const { profile, apiClient, offlineCache } = sessionService.store.getState();
  const services = createResourceServices(apiClient);

  // Loading moves this value to the quarantine.
  await keyValueStore.setItem(`${getUserKeyPrefix(profile.id, 'drafts')}corrupt`, '{}');
  const draftsService = getDraftsService(profile.id);
  await draftsService.loadDrafts();

  const [{ id: positionId, title }] = mockServer.store.officerPositions;
  for (const [kind, body] of [
    ['pct_report', { month: '2026-03-01', adjustmentCents: -2000, adjustmentNote: 'Refund' }],
    ['officer_update', { changeType: 'replace', title, positionId }],
  ]) {
    const { id } = mockServer.addSubmission('officer', kind, body);
    mockServer.reviewSubmission(id, { status: 'returned', comment: 'Please check this.' });
    await writeDrafts(draftsService, await services.submissionsService.getSubmission(kind, id));
  }
  await writeCache(offlineCache, services, profile.affiliateId);

  return Object.fromEntries(
    [...keyValueStore.valueByKey].map(([key, text]) => [key, JSON.parse(text)]),
  );
}
