import { screen } from '@testing-library/react-native';
import { buildLines } from '../../../server/test/support/requestBodies';
import {
  pressButton,
  resizeWindow,
  TABLET_SIZE,
  typeText,
} from '../../../test/support/interactions';
import {
  launchApp,
  mockServer,
  relaunchApp,
  setConnected,
  storeSession,
} from '../../../test/support/testApp';

function addReport(month, full) {
  return mockServer.addSubmission('officer', 'pct_report', { month, lines: buildLines({ full }) });
}

async function openReportList() {
  await launchApp('officer');
  await pressButton('Monthly PCT');
}

test('shows each report’s members, author, total and status', async () => {
  addReport('2026-04-01', 120);

  await openReportList();

  expect(await screen.findByRole('button', { name: 'April' })).toHaveTextContent(
    'April120 members · Dana Walsh$4,200.00Submitted',
  );
});

test('describes the trend chart in text', async () => {
  addReport('2026-03-01', 138);
  addReport('2026-04-01', 120);

  await openReportList();

  expect(await screen.findByText('18 fewer than March')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      /February 2026: not filed; March 2026: 138 members; April 2026: 120 members$/,
    ),
  ).toBeOnTheScreen();
});

test('shows the device’s draft in place of the returned report that it edits', async () => {
  mockServer.reviewSubmission(addReport('2026-04-01', 120).id, {
    status: 'returned',
    comment: 'Recount.',
  });
  await openReportList();
  await pressButton('April');

  await typeText('Full members', '100');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'April' })).toHaveTextContent(/\$3,500\.00Draft$/);
});

test('shows the last loaded list after an offline relaunch', async () => {
  addReport('2026-04-01', 120);
  await openReportList();
  await screen.findByRole('button', { name: 'April' });
  setConnected(false);

  await relaunchApp();
  await pressButton('Monthly PCT');

  expect(screen.getByRole('button', { name: 'April' })).toBeOnTheScreen();
});

test('loads the list on Try again after a server error', async () => {
  await storeSession('officer');
  mockServer.setFailure('server_error');
  await launchApp();
  await pressButton('Monthly PCT');
  await screen.findByText('Couldn’t load this');
  mockServer.setFailure(null);

  await pressButton('Try again');

  expect(await screen.findByText('No reports yet — start one.')).toBeOnTheScreen();
});

test('opens a report beside the list on a tablet', async () => {
  resizeWindow(TABLET_SIZE);
  addReport('2026-04-01', 120);
  await openReportList();

  await pressButton('April');

  expect(await screen.findByText('Signed and submitted')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'April' })).toBeSelected();
});
