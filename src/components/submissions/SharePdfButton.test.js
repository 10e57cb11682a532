import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/support/interactions';
import { deviceAdapters, launchApp, mockServer, setConnected } from '../../../test/support/testApp';

const BUTTON_LABEL = 'Share signed PDF';
const REPORT_PDF_PATH = '/pct-reports/:id/pdf';

async function openSubmission(kind = 'pct_report') {
  const submission = mockServer.addSubmission('officer', kind);
  await launchApp('admin');
  await pressButton('Review queue');
  await pressButton(/^Local 214/);
  await screen.findByRole('button', { name: BUTTON_LABEL });
  return submission;
}

async function waitForSharedFile() {
  await waitFor(() => expect(deviceAdapters.shareFile).toHaveBeenCalledTimes(1));
  return deviceAdapters.shareFile.mock.calls[0][0];
}

/** Starts a download to which the server does not respond, and resolves to its Express response. */
async function startSuspendedDownload() {
  const responsePromise = new Promise(resolve =>
    mockServer.stubRoute('get', REPORT_PDF_PATH, (req, res) => resolve(res)),
  );
  await pressButton(BUTTON_LABEL);
  return responsePromise;
}

test.each([
  ['pct_report', '/pct-reports'],
  ['officer_update', '/officer-updates'],
])('shares the exact bytes for kind=%s under the server’s file name', async (kind, path) => {
  const bytes = Buffer.from(Array.from({ length: 256 }, (_, index) => index));
  const { id } = await openSubmission(kind);
  mockServer.stubRoute('get', `${path}/${id}/pdf`, (req, res) =>
    res.attachment('local 214.pdf').send(bytes),
  );

  await pressButton(BUTTON_LABEL);

  expect(await waitForSharedFile()).toEqual({
    fileName: 'local 214.pdf',
    mimeType: 'application/pdf',
    base64Content: bytes.toString('base64'),
  });
});

test('refreshes an expired access token and shares the file', async () => {
  await openSubmission();
  mockServer.expireAccessTokens();

  await pressButton(BUTTON_LABEL);

  expect(await waitForSharedFile()).toMatchObject({ fileName: 'signed-record.pdf' });
});

test.each([
  ['the server’s reason', { code: 'unknown_code', message: 'It’s archived.' }, 'It’s archived.'],
  [
    'a general message for a proxy’s page',
    '<h1>Bad gateway</h1>',
    'Something went wrong. Try again.',
  ],
])('shows %s and shares nothing', async (description, body, expectedMessage) => {
  await openSubmission();
  mockServer.stubRoute('get', REPORT_PDF_PATH, (req, res) => res.status(500).send(body));

  await pressButton(BUTTON_LABEL);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(deviceAdapters.shareFile).not.toHaveBeenCalled();
});

test.each([
  ['offline', () => setConnected(false)],
  ['behind a captive portal', () => mockServer.setFailure('captive_portal')],
])('asks for a connection when %s', async (description, breakConnection) => {
  await openSubmission();
  breakConnection();

  await pressButton(BUTTON_LABEL);

  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
  expect(deviceAdapters.shareFile).not.toHaveBeenCalled();
});

test('reports a share sheet that fails to open', async () => {
  await openSubmission();
  deviceAdapters.shareFile.mockRejectedValue(new Error('No activity found'));

  await pressButton(BUTTON_LABEL);

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
});

test('is busy during the download', async () => {
  await openSubmission();

  await startSuspendedDownload();

  expect(screen.getByRole('button', { name: BUTTON_LABEL })).toBeBusy();
});

test('cancels the download when the user leaves the screen', async () => {
  await openSubmission();
  const response = await startSuspendedDownload();

  await pressButton('Back');

  await waitFor(() => expect(response.destroyed).toBe(true));
  expect(screen.queryByText('Something went wrong. Try again.')).not.toBeOnTheScreen();
});
