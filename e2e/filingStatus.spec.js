import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { getFormatters } from '../server/contract/formatters.js';
import { runWithConnection } from '../server/src/db/database.js';
import { extractPdfText } from '../server/test/support/pdfText.js';
import { getPastMonth } from './support/dates.js';
import { expect, test } from './support/fixtures.js';

const Papa = createRequire(new URL('../server/', import.meta.url))('papaparse');

const { formatMoney } = getFormatters('en');
// The seed has reports in every status for this month, and none from Local 88.
const month = getPastMonth(2);

async function openFilingStatus(openDevice) {
  const admin = await openDevice('admin');
  await admin.tapButton('View filing status');
  await admin.tapButton('Previous month');
  return admin;
}

async function queryTotalCents(databaseUrl, statuses) {
  const { rows } = await runWithConnection(databaseUrl, db =>
    db.$client.query(
      'select sum(total_cents) from pct_reports where month = $1 and status = any($2)',
      [month.value, statuses],
    ),
  );
  return Number(rows[0].sum);
}

/** The preview's share sheet is a download. */
async function shareFile(device, buttonLabel) {
  const downloadPromise = device.page.waitForEvent('download');
  await device.tapButton(buttonLabel);
  const download = await downloadPromise;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('the total is the sum of the submitted and accepted reports', async ({
  openDevice,
  databaseUrl,
}) => {
  const filedCents = await queryTotalCents(databaseUrl, ['submitted', 'accepted']);
  expect(await queryTotalCents(databaseUrl, ['returned'])).toBeGreaterThan(0);

  const admin = await openFilingStatus(openDevice);

  await expect(admin.page.getByTestId('filing-total')).toHaveText(formatMoney(filedCents));
});

test('the shared CSV agrees with the total to the cent', async ({ openDevice }) => {
  const admin = await openFilingStatus(openDevice);

  const { fileName, bytes } = await shareFile(admin, 'Export as a spreadsheet');

  expect(fileName).toBe(`filing-status-${month.value.slice(0, 7)}.csv`);
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const rows = Papa.parse(bytes.toString(), { header: true }).data;
  const csvCents = rows.reduce((total, row) => total + Math.round(row['Amount (USD)'] * 100), 0);
  await expect(admin.page.getByTestId('filing-total')).toHaveText(formatMoney(csvCents));
});

test('a filed report opens and shares its signed PDF', async ({ openDevice }) => {
  const admin = await openFilingStatus(openDevice);
  await admin.page.getByRole('radio', { name: 'Filed' }).click();
  const [totalText] = (await admin.getButton('Local 214').textContent()).match(/\$[\d,]+\.\d\d/);
  await admin.tapButton('Local 214');

  const { fileName, bytes } = await shareFile(admin, 'Share signed PDF');

  expect(fileName).toBe(`pct-report-local-214-${month.value.slice(0, 7)}.pdf`);
  expect(await extractPdfText({ body: bytes })).toContain(totalText);
});

test('an overdue report opens the affiliate’s contacts', async ({ openDevice }) => {
  const admin = await openFilingStatus(openDevice);
  await expect(admin.getButton('Local 88')).toContainText(/\d+ days late/);

  await admin.tapButton('Local 88');

  await expect(admin.getText('office@local88.example')).toBeVisible();
});
