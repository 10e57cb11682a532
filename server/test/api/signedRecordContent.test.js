import { beforeEach, describe, expect, test } from 'vitest';
import { pctRates } from '../../src/db/schema/index.js';
import { createApiClient, readSuccessBody } from '../support/apiClient.js';
import {
  createAffiliate,
  createOfficerPosition,
  createRates,
  updateUserRow,
} from '../support/factories.js';
import { createAffiliateWithReport } from '../support/filedReports.js';
import { extractPdfText } from '../support/pdfText.js';
import { buildLines, buildOfficerUpdate, buildPctReport } from '../support/requestBodies.js';
import { testServer } from '../support/testServer.js';

let officerClient;

/** Submits a record and returns the URL of its PDF. */
async function submitRecord(path, body) {
  const { id } = await readSuccessBody(officerClient.post(path, body));
  return `${path}/${id}/pdf`;
}

const submitReport = overrides => submitRecord('/pct-reports', buildPctReport(overrides));
const submitUpdate = overrides => submitRecord('/officer-updates', buildOfficerUpdate(overrides));

async function getPdfText(url, client = officerClient) {
  return extractPdfText(await client.get(url));
}

beforeEach(async () => {
  await createRates();
  const affiliate = await createAffiliate({ number: '214', name: 'Lakeshore Building Laborers' });
  officerClient = await createApiClient({
    affiliateId: affiliate.id,
    fullName: 'Thảo Nguyễn',
    email: 'thao@union.example',
  });
});

describe('the PDF of a PCT report', () => {
  test('shows the affiliate, the month and the figures', async () => {
    const url = await submitReport({ adjustmentCents: -2000, adjustmentNote: 'Billed twice' });

    const text = await getPdfText(url);

    expect(text).toContain('May 2026 Affiliate Local 214 Lakeshore Building Laborers');
    expect(text).toContain('Full 120 $35.00 $4,200.00');
    expect(text).toContain('Retiree 10 $5.00 $50.00');
    expect(text).toContain('Adjustment −$20.00 Total 130 $4,230.00 Adjustment note Billed twice');
  });

  test('labels a negative total as a credit', async () => {
    const url = await submitReport({
      lines: buildLines({}),
      adjustmentCents: -2000,
      adjustmentNote: 'Refund',
    });

    expect(await getPdfText(url)).toContain('Total (credit) −$20.00');
  });

  test('shows the signer, and the times of signing and receipt with their time zone', async () => {
    const url = await submitReport({ signedAt: '2026-06-10T02:30:00Z' });

    const text = await getPdfText(url);

    expect(text).toContain('Signed by Thảo Nguyễn thao@union.example');
    expect(text).toContain('Signed on the signer’s device June 9, 2026 at 10:30 PM EDT');
    expect(text).toContain('Received by the International June 10, 2026 at 12:00 PM EDT');
  });

  test('shows the history in order, with the review comment', async () => {
    const { officerClient: client, report } = await createAffiliateWithReport({
      status: 'returned',
    });
    await client.put(`/pct-reports/${report.id}`, buildPctReport({ version: report.version }));

    expect(await getPdfText(`/pct-reports/${report.id}/pdf`, client)).toMatch(
      /submitted by Dana Walsh .* Returned by Morgan Reyes Check the retirees .* submitted by Dana/,
    );
  });

  test.each([
    ['es', 'Informe per cápita (PCT) Presentado Mayo de 2026', 'Total $4,250.00'],
    ['fr', 'Rapport de capitation Soumis Mai 2026', 'Total 4 250,00 $'],
  ])('uses the caller’s language, %s', async (language, expectedTitle, expectedTotal) => {
    const { affiliateId } = officerClient;
    const staffClient = await createApiClient({ role: 'staff', affiliateId, language });

    const text = await getPdfText(await submitReport(), staffClient);

    expect(text).toContain(expectedTitle);
    expect(text).toContain(expectedTotal);
  });

  test('is unchanged after the month’s rates are replaced', async () => {
    const url = await submitReport();
    const originalText = await getPdfText(url);

    await testServer.db.delete(pctRates);
    await createRates({ full: 9900 });

    expect(await getPdfText(url)).toBe(originalText);
  });

  test('is unchanged after the signer’s name and e-mail address change', async () => {
    const url = await submitReport();
    const originalText = await getPdfText(url);

    await updateUserRow(officerClient.user, {
      fullName: 'Thảo Walsh',
      email: 'walsh@union.example',
    });

    expect(await getPdfText(url)).toBe(originalText);
  });
});

describe('the PDF of an officer update', () => {
  test.each([
    ['add', 'Incoming officer Chris Dubois'],
    ['remove', 'Outgoing officer Pat O’Neil'],
    ['replace', 'Outgoing officer Pat O’Neil Incoming officer Chris Dubois'],
  ])('for changeType %s shows "%s"', async (changeType, expectedOfficers) => {
    const { affiliateId } = officerClient;
    const position = await createOfficerPosition({
      affiliateId,
      title: 'Auditor',
      personName: 'Pat O’Neil',
    });
    const personName = changeType === 'remove' ? 'Pat O’Neil' : 'Chris Dubois';
    const url = await submitUpdate({ changeType, positionId: position.id, personName });

    expect(await getPdfText(url)).toContain(
      `Effective date June 1, 2026 Title Auditor ${expectedOfficers} Reason Elected at the May`,
    );
  });

  test.each([
    ['President', 'Titre Président'],
    ['Steward: night shift', 'Titre Steward: night shift'],
  ])('in French shows the title "%s" as "%s"', async (title, expectedText) => {
    const { affiliateId } = officerClient;
    const frenchClient = await createApiClient({ affiliateId, language: 'fr' });

    expect(await getPdfText(await submitUpdate({ title }), frenchClient)).toContain(expectedText);
  });
});

describe('users’ text in a PDF', () => {
  test.each([
    { description: 'one unbroken word', reason: 'Ø'.repeat(2000), letterCount: 2000 },
    { description: '1,000 lines', reason: 'Ø\n'.repeat(1000), letterCount: 1000 },
  ])('continues on numbered pages if it is $description', async ({ reason, letterCount }) => {
    const text = await getPdfText(await submitUpdate({ reason }));

    expect(text.match(/Ø/g)).toHaveLength(letterCount);
    expect(text).toMatch(/Page 1 of (\d+) .* Signed by .* Page \1 of \1$/);
  });

  test.each([
    ['one\ttwo\r\nthree', 'one two three'],
    ['Nguye\u0302\u0303n', 'Nguyễn'],
    ['Elected 👍', 'Elected [U+1F44D]'],
  ])('%j is drawn as %j', async (reason, expectedText) => {
    expect(await getPdfText(await submitUpdate({ reason }))).toContain(`Reason ${expectedText} `);
  });

  test('is not interpreted as translation syntax', async () => {
    officerClient = await createApiClient({ fullName: '$t(history) {{name}} $&' });

    expect(await getPdfText(await submitUpdate())).toContain(
      'submitted by $t(history) {{name}} $&',
    );
  });
});
