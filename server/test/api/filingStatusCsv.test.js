import Papa from 'papaparse';
import { beforeEach, describe, expect, test } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { createAffiliate, createRates } from '../support/factories.js';
import { createAffiliateWithReport } from '../support/filedReports.js';
import { buildLines } from '../support/requestBodies.js';

const CSV_URL = '/pct-filing-status.csv?month=2026-05-01';

let adminClient;

async function getCsvRows(client) {
  const response = await client.get(CSV_URL);
  return Papa.parse(response.text, { header: true }).data;
}

beforeEach(async () => {
  await createRates();
  adminClient = await createApiClient({ role: 'admin' });
});

describe('GET /pct-filing-status.csv', () => {
  test('has a header row and one row per affiliate', async () => {
    await createAffiliateWithReport({ affiliate: { number: '214', name: 'Lakeshore, "North"' } });
    await createAffiliate({ number: '007', name: 'Harbor' });

    const response = await adminClient.get(CSV_URL);

    expect(response.text.trim().split('\r\n')).toEqual([
      'Affiliate,Name,Month,Status,Members,Amount (USD),Returned report total (USD),Due date,Last submitted,Days late,Last month filed',
      'Local 007,Harbor,2026-05,Missing,,,,2026-06-20,,0,',
      'Local 214,"Lakeshore, ""North""",2026-05,Submitted,130,4250,,2026-06-20,2026-06-10,0,2026-05',
    ]);
  });

  test('has amounts that sum to the JSON total, to the cent', async () => {
    const adjustmentCentsByStatus = { submitted: 7, accepted: -1999, returned: 55, draft: 3 };
    for (const [status, adjustmentCents] of Object.entries(adjustmentCentsByStatus)) {
      await createAffiliateWithReport({ status, adjustmentCents, adjustmentNote: 'Correction' });
    }

    const rows = await getCsvRows(adminClient);

    const { body } = await adminClient.get('/pct-filing-status?month=2026-05-01');
    const csvTotalCents = rows.reduce((sum, row) => sum + Math.round(row['Amount (USD)'] * 100), 0);
    expect(csvTotalCents).toBe(848_008);
    expect(body.totalCents).toBe(848_008);
  });

  test('puts the total of a returned report in its own column', async () => {
    await createAffiliateWithReport({ status: 'returned' });

    expect(await getCsvRows(adminClient)).toMatchObject([
      { 'Amount (USD)': '', 'Returned report total (USD)': '4250' },
    ]);
  });

  test('writes a negative amount as an unquoted number', async () => {
    await createAffiliateWithReport({
      lines: buildLines({}),
      adjustmentCents: -2005,
      adjustmentNote: 'Refund',
    });

    const response = await adminClient.get(CSV_URL);

    expect(response.text).toContain(',-20.05,');
  });

  test.each([
    '=1+1',
    '+1+1',
    '-1+1',
    '@SUM(A1)',
    '\t=1+1',
    '\r=1+1',
    '\n=1+1',
    ' =1+1',
    '=1+1\n+1',
  ])('keeps the affiliate name %j as text', async name => {
    await createAffiliate({ name });

    expect(await getCsvRows(adminClient)).toMatchObject([{ Name: `'${name}` }]);
  });

  test('is UTF-8 with the byte order mark that Excel needs', async () => {
    await createAffiliate({ name: 'Métiers de Trois-Rivières' });

    const response = await adminClient.get(CSV_URL);

    expect(response.headers['content-type']).toBe('text/csv; charset=utf-8');
    expect(response.text).toMatch(/^\uFEFFAffiliate,.*Métiers de Trois-Rivières/s);
  });

  test.each([
    ['es', { Filial: 'Local 214', Estado: 'Faltante' }],
    ['fr', { Affilié: 'Section 214', État: 'Manquant' }],
  ])('uses the caller’s language, %s', async (language, expectedRow) => {
    await createAffiliate({ number: '214' });
    const client = await createApiClient({ role: 'admin', language });

    expect(await getCsvRows(client)).toMatchObject([expectedRow]);
  });

  test('names the file after the month', async () => {
    const response = await adminClient.get(CSV_URL);

    expect(response.headers['content-disposition']).toBe(
      'attachment; filename=filing-status-2026-05.csv',
    );
  });
});
