import { act, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { stubFilingStatus } from '../../../test/support/filingStatus';
import {
  PHONE_SIZE,
  pressButton,
  resizeWindow,
  TABLET_SIZE,
} from '../../../test/support/interactions';
import { deviceAdapters, launchApp, mockServer, setConnected } from '../../../test/support/testApp';

const ROWS = [
  { number: 1, status: 'accepted', totalCents: 425_001 },
  { number: 2, status: 'missing', daysLate: 21, lastFiledMonth: '2026-02-01' },
  { number: 3, status: 'submitted', totalCents: 100_000, daysLate: 1 },
  { number: 4, status: 'returned', totalCents: 70_000 },
  { number: 5, status: 'missing' },
];

async function openFilingStatus() {
  await launchApp('admin');
  await pressButton('Filing status');
}

const findButton = name => screen.findByRole('button', { name });

const listRowTitles = () => screen.queryAllByText(/^Local \d+$/).map(text => text.props.children);

beforeEach(() => resizeWindow(PHONE_SIZE));

describe('month', () => {
  test('starts as the previous month, with its due date', async () => {
    await openFilingStatus();

    expect(await findButton('Due June 20')).toHaveTextContent(/May 2026/);
  });

  test('steps back to a month that is past due', async () => {
    await openFilingStatus();

    await pressButton('Previous month');

    expect(await findButton('Was due May 20')).toHaveTextContent(/April 2026/);
  });

  test('loads a month of another year from the sheet', async () => {
    await openFilingStatus();

    await pressButton('May 2026');
    await pressButton('Previous year');
    await pressButton('March 2025', 'radio');

    await findButton('Local 88');
    expect(mockServer.requests.map(({ query }) => query.month)).toContain('2025-03-01');
  });

  test('cannot pass the current month', async () => {
    await openFilingStatus();

    await pressButton('Next month');

    expect(await findButton('June 2026')).toBeOnTheScreen();
    expect(await findButton('Next month')).toBeDisabled();
  });
});

describe('list', () => {
  beforeEach(() => stubFilingStatus(ROWS));

  test('summarizes the total and the count of each status', async () => {
    await openFilingStatus();

    const summary = await screen.findByTestId('filing-summary');

    expect(within(summary).getByText('2 of 5 affiliates filed')).toBeOnTheScreen();
    expect(within(summary).getByText('$5,250.01')).toBeOnTheScreen();
    expect(summary).toHaveTextContent(/1Accepted1To review1Returned2Missing/);
  });

  test.each([
    ['Missing', ['Local 2', 'Local 5']],
    ['Returned', ['Local 4']],
    ['Filed', ['Local 3', 'Local 1']],
    ['All', ['Local 1', 'Local 2', 'Local 3', 'Local 4', 'Local 5']],
  ])('the %s filter lists %j', async (filter, expectedTitles) => {
    await openFilingStatus();

    await pressButton(filter, 'radio');

    expect(listRowTitles()).toEqual(expectedTitles);
  });

  test.each([
    ['an overdue report', 'Local 2', /Last filed for Feb 202621 days late/],
    ['a missing report that is not late', 'Local 5', /Hasn’t filed beforeMissing/],
    ['a report that came late', 'Local 3', /\$1,000\.00 · 1 day lateSubmitted/],
    ['a report that came on time', 'Local 1', /\$4,250\.01Accepted/],
  ])('describes %s', async (description, title, expectedText) => {
    await openFilingStatus();

    await pressButton('All', 'radio');

    expect(await findButton(title)).toHaveTextContent(expectedText);
  });

  test('mounts fewer than 100 of 5,000 rows', async () => {
    stubFilingStatus(Array.from({ length: 5000 }, (_, number) => ({ number, status: 'missing' })));

    await openFilingStatus();

    expect(await screen.findByText('0 of 5,000 affiliates filed')).toBeOnTheScreen();
    expect(listRowTitles()).toContain('Local 0');
    expect(listRowTitles().length).toBeLessThan(100);
  });

  test('says so when no report is missing', async () => {
    stubFilingStatus([{ number: 1, status: 'accepted' }]);

    await openFilingStatus();

    expect(await screen.findByText('No report is missing for this month.')).toBeOnTheScreen();
  });

  test('says so when no affiliate owes the month', async () => {
    stubFilingStatus([]);

    await openFilingStatus();

    expect(await screen.findByText('No reports are owed for this month')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  beforeEach(async () => {
    await openFilingStatus();
    await findButton('Local 88');
  });

  test('shows a skeleton in place of the other month’s rows', async () => {
    mockServer.stubRoute('get', '/pct-filing-status', () => {});

    await pressButton('Previous month');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(listRowTitles()).toEqual([]);
  });

  test('needs a connection for a month that is not loaded', async () => {
    setConnected(false);

    await pressButton('Previous month');

    expect(await screen.findByText('This needs a connection.')).toBeOnTheScreen();
  });

  test('loads on "Try again" after a server error', async () => {
    mockServer.setFailure('server_error');
    await pressButton('Previous month');
    await screen.findByText('Couldn’t load this');
    mockServer.setFailure(null);

    await pressButton('Try again');

    expect(await findButton('Local 88')).toBeOnTheScreen();
  });

  test('keeps the rows and warns when a refresh fails', async () => {
    mockServer.setFailure('server_error');

    await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());

    expect(await screen.findByText('This list may be out of date')).toBeOnTheScreen();
    expect(listRowTitles()).toEqual(['Local 88', 'Local 214']);
  });
});

describe('selection', () => {
  let submittedRow;

  beforeEach(() => {
    const report = mockServer.addSubmission('officer', 'pct_report', { month: '2026-05-01' });
    const { affiliateId } = mockServer.getUser('otherOfficer');
    submittedRow = { number: 214, status: 'submitted', reportId: report.id };
    stubFilingStatus([{ number: 88, status: 'missing', affiliateId }, submittedRow]);
  });

  async function openRow(title) {
    await openFilingStatus();
    await pressButton('All', 'radio');
    await pressButton(title);
  }

  test('opens the contacts of an affiliate whose report is missing', async () => {
    await openRow('Local 88');

    expect(await screen.findByText('office@local88.example')).toBeOnTheScreen();
  });

  test('opens a submitted report', async () => {
    await openRow('Local 214');

    expect(await findButton('Accept')).toBeOnTheScreen();
  });

  test('replaces a report with contacts beside the list on a tablet', async () => {
    resizeWindow(TABLET_SIZE);
    await openRow('Local 214');
    await findButton('Accept');

    await pressButton('Local 88');

    expect(await screen.findByText('office@local88.example')).toBeOnTheScreen();
    expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/Local 88/);
  });

  test('updates the row after its report is accepted beside it', async () => {
    resizeWindow(TABLET_SIZE);
    await openRow('Local 214');
    stubFilingStatus([{ ...submittedRow, status: 'accepted' }]);

    await pressButton('Accept');

    expect(await findButton('Accepted')).toHaveTextContent(/Local 214/);
  });

  test('closes the detail when the month changes', async () => {
    resizeWindow(TABLET_SIZE);
    await openRow('Local 214');

    await pressButton('Previous month');

    expect(screen.getByText('Choose an affiliate')).toBeOnTheScreen();
  });
});

test('shares the shown month’s CSV byte for byte, with its byte order mark', async () => {
  const csv = '\uFEFFName\r\nTravailleurs de la Côte-Nord';
  mockServer.stubRoute('get', '/pct-filing-status.csv', ({ query }, res) =>
    res.attachment(`${query.month}.csv`).send(csv),
  );
  await openFilingStatus();
  await pressButton('Previous month');

  await pressButton('Export as a spreadsheet');

  await waitFor(() =>
    expect(deviceAdapters.shareFile).toHaveBeenCalledWith({
      fileName: '2026-04-01.csv',
      mimeType: 'text/csv; charset=utf-8',
      base64Content: Buffer.from(csv).toString('base64'),
    }),
  );
});
