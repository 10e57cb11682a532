import { screen } from '@testing-library/react-native';
import { buildLines } from '../../../server/test/support/requestBodies';
import {
  PHONE_SIZE,
  pressButton,
  resizeWindow,
  TABLET_SIZE,
  typeText,
} from '../../../test/support/interactions';
import { addReplacement } from '../../../test/support/officerUpdates';
import { launchApp, mockServer, setConnected, storeSession } from '../../../test/support/testApp';

const REPORT_ROW = 'Local 214 · May PCT report';
const UPDATE_ROW = 'Local 214 · Replace President';

async function openReviewQueue() {
  await launchApp('admin');
  await pressButton('Review queue');
}

test('says that there is nothing to review', async () => {
  await openReviewQueue();

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('points out a large change from the previous month', async () => {
  mockServer.addSubmission('officer', 'pct_report', {
    month: '2026-04-01',
    lines: buildLines({ full: 120 }),
  });
  mockServer.addSubmission('officer', 'pct_report', {
    month: '2026-05-01',
    lines: buildLines({ full: 1200 }),
  });
  await openReviewQueue();

  await pressButton(REPORT_ROW);

  expect(await screen.findByText('Full: from 120 to 1,200')).toBeOnTheScreen();
});

test('groups the thousands of a filter’s count', async () => {
  const countByKind = { pct_report: 1200, officer_update: 34 };
  mockServer.stubRoute('get', '/review-queue', (req, res) =>
    res.json({ items: [], page: 1, hasMore: false, countByKind }),
  );

  await openReviewQueue();

  expect(await screen.findByRole('radio', { name: 'All 1,234' })).toBeOnTheScreen();
});

test('shows a skeleton while loading', async () => {
  mockServer.stubRoute('get', '/review-queue', () => {});

  await openReviewQueue();

  expect(screen.getByRole('progressbar', { name: 'Loading…' })).toBeOnTheScreen();
});

test('needs a connection, and loads on reconnect', async () => {
  addReplacement('officer');
  await storeSession('admin');
  setConnected(false);
  await launchApp();
  await pressButton('Review queue');
  await screen.findByText('This needs a connection.');

  setConnected(true);

  expect(await screen.findByText(UPDATE_ROW)).toBeOnTheScreen();
});

describe('with a report and an update, on a tablet', () => {
  let report;

  beforeEach(async () => {
    resizeWindow(TABLET_SIZE);
    report = mockServer.addSubmission('officer', 'pct_report');
    addReplacement('officer').submittedAt = '2026-06-07T20:00:00.000Z';
    await openReviewQueue();
    await screen.findByText(REPORT_ROW);
  });

  test('lists the oldest first, with its person or total', () => {
    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /^Local 214/ });

    expect(firstRow).toHaveTextContent(/Chris Dubois · 3 days ago/);
    expect(secondRow).toHaveTextContent(/\$4,250.00 · Today/);
  });

  test('filters by kind', async () => {
    await pressButton('Updates 1', 'radio');

    expect(await screen.findByText(UPDATE_ROW)).toBeOnTheScreen();
    expect(screen.queryByText(REPORT_ROW)).not.toBeOnTheScreen();
  });

  test('keeps a selection that the new filter includes', async () => {
    await pressButton(REPORT_ROW);

    await pressButton('Reports 1', 'radio');

    expect(screen.getByText('May 2026 PCT report')).toBeOnTheScreen();
  });

  test('clears a selection that the new filter excludes', async () => {
    await pressButton(REPORT_ROW);

    await pressButton('Updates 1', 'radio');

    expect(screen.getByText('Nothing selected')).toBeOnTheScreen();
  });

  test('drops an accepted row even if the queue cannot be refetched', async () => {
    await pressButton(REPORT_ROW);
    mockServer.stubRoute('get', '/review-queue', req => req.socket.destroy());

    await pressButton('Accept');

    expect(await screen.findByRole('radio', { name: 'Reports 0' })).toBeOnTheScreen();
    expect(screen.queryByText(REPORT_ROW)).not.toBeOnTheScreen();
  });

  test('drops a row when opening it shows another reviewer’s decision', async () => {
    mockServer.reviewSubmission(report.id, { status: 'accepted' });

    await pressButton(REPORT_ROW);

    expect(await screen.findByRole('radio', { name: 'Reports 0' })).toBeOnTheScreen();
    expect(screen.getByText('This changed since you last saw it')).toBeOnTheScreen();
  });

  test('drops a row when another reviewer decides while it is open', async () => {
    await pressButton(REPORT_ROW);
    await screen.findByText('History');
    mockServer.reviewSubmission(report.id, { status: 'returned', comment: 'Recount.' });

    await pressButton('Accept');

    expect(await screen.findByRole('radio', { name: 'Reports 0' })).toBeOnTheScreen();
    expect(report.status).toBe('returned');
  });

  test('a slow decision leaves the next selection open', async () => {
    const suspendedRequest = new Promise(resolve => {
      mockServer.stubRoute('post', '/review/:id/accept', (req, res, next) => resolve(next));
    });
    await pressButton(REPORT_ROW);
    await pressButton('Accept');
    const resumeRequest = await suspendedRequest;
    await pressButton(UPDATE_ROW);

    resumeRequest();

    await screen.findByRole('radio', { name: 'Reports 0' });
    expect(screen.getByRole('heading', { name: 'Replace President' })).toBeOnTheScreen();
  });

  describe('a typed comment', () => {
    async function openReturnSheet(rowTitle) {
      await pressButton(rowTitle);
      await pressButton('Return with comment');
    }

    beforeEach(async () => {
      await openReturnSheet(REPORT_ROW);
      await typeText('Comment', 'Recount the retirees.');
    });

    test('survives a rotation to a narrow layout', () => {
      resizeWindow(PHONE_SIZE);

      expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Recount the retirees.');
    });

    test('does not appear on another record', async () => {
      await pressButton('Cancel');

      await openReturnSheet(UPDATE_ROW);

      expect(screen.getByLabelText('Comment')).toHaveDisplayValue('');
    });

    test('is still there after another record was open', async () => {
      await pressButton('Cancel');
      await openReturnSheet(UPDATE_ROW);
      await pressButton('Cancel');

      await openReturnSheet(REPORT_ROW);

      expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Recount the retirees.');
    });
  });
});
