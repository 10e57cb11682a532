import { beforeEach, describe, expect, test } from 'vitest';
import { renderPdfInWorker } from '../../src/features/signedRecords/pdf/workerClient.js';
import { createApiClient } from '../support/apiClient.js';
import { createRates } from '../support/factories.js';
import { createAffiliateWithReport } from '../support/filedReports.js';
import { extractPdfText } from '../support/pdfText.js';

beforeEach(async () => {
  await createRates();
});

describe('GET /pct-reports/:id/pdf', () => {
  test.each(['submitted', 'accepted'])('returns a PDF for status %s', async status => {
    const { officerClient, report } = await createAffiliateWithReport({ status });

    const response = await officerClient.get(`/pct-reports/${report.id}/pdf`);

    expect(response.status).toBe(200);
    expect(response.type).toBe('application/pdf');
  });

  test.each(['draft', 'returned'])('returns 409 invalid_status for status %s', async status => {
    const { officerClient, report } = await createAffiliateWithReport({ status });

    const response = await officerClient.get(`/pct-reports/${report.id}/pdf`);

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('invalid_status');
  });

  test.each(['draft', 'submitted'])(
    'returns 404 for another affiliate’s %s report',
    async status => {
      const { report } = await createAffiliateWithReport({ status });
      const otherOfficerClient = await createApiClient({ role: 'officer' });

      const response = await otherOfficerClient.get(`/pct-reports/${report.id}/pdf`);

      expect(response.status).toBe(404);
    },
  );

  test('keeps only letters and digits of the affiliate number in the file name', async () => {
    const { officerClient, report } = await createAffiliateWithReport({
      affiliate: { number: '../17"; A' },
    });

    const response = await officerClient.get(`/pct-reports/${report.id}/pdf`);

    expect(response.headers['content-disposition']).toBe(
      'attachment; filename=pct-report-local-17-a-2026-05.pdf',
    );
  });

  test('returns its own PDF to each of several parallel requests', async () => {
    const filings = [
      await createAffiliateWithReport({ affiliate: { number: '214' } }),
      await createAffiliateWithReport({ affiliate: { number: '508' } }),
    ];

    const responses = await Promise.all(
      filings.map(({ officerClient, report }) =>
        officerClient.get(`/pct-reports/${report.id}/pdf`),
      ),
    );

    expect(await extractPdfText(responses[0])).toContain('Local 214');
    expect(await extractPdfText(responses[1])).toContain('Local 508');
  });

  test('returns a PDF after an error has ended the worker thread', async () => {
    const { officerClient, report } = await createAffiliateWithReport();
    await expect(renderPdfInWorker(null)).rejects.toThrow(TypeError);

    const response = await officerClient.get(`/pct-reports/${report.id}/pdf`);

    expect(response.type).toBe('application/pdf');
  });
});
