import { AccessibilityInfo, RefreshControl } from 'react-native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, typeText } from '../../../test/support/interactions';
import { signAndSubmitReport } from '../../../test/support/pctSteps';
import {
  deviceAdapters,
  launchApp,
  mockServer,
  relaunchApp,
  setConnected,
} from '../../../test/support/testApp';

function setFirstPctMonth(month) {
  for (const affiliate of mockServer.store.affiliates) {
    affiliate.firstPctMonth = month;
  }
}

async function startMayReport() {
  await launchApp('officer');
  await pressButton('Start report');
  await typeText('Full members', '120');
}

async function queueMayReportOffline() {
  await startMayReport();
  setConnected(false);
  await signAndSubmitReport();
  await pressButton('Done');
}

beforeEach(() => setFirstPctMonth('2026-05-01'));

test.each([
  ['staff', []],
  ['officer', ['Users and staff']],
  ['admin', ['Users and staff', 'Review queue', 'Filing status', 'Rates']],
])('gives %s the restricted tiles %j', async (accountName, expectedTitles) => {
  await launchApp(accountName);

  const visibleTitles = ['Users and staff', 'Review queue', 'Filing status', 'Rates'].filter(
    name => screen.queryAllByRole('button', { name }).length > 0,
  );

  expect(visibleTitles).toEqual(expectedTitles);
});

describe('the report that is due', () => {
  test('shows the days left', async () => {
    await launchApp('officer');

    expect(await screen.findByText('Due June 20')).toBeOnTheScreen();
    expect(screen.getByText('10 days left')).toBeOnTheScreen();
  });

  test('is the oldest overdue month', async () => {
    setFirstPctMonth('2026-04-01');
    await launchApp('officer');
    await screen.findByText('21 days late');

    await pressButton('Start report');

    expect(screen.getByRole('button', { name: 'Month, April 2026' })).toBeOnTheScreen();
  });

  test('is shown after an offline relaunch', async () => {
    await launchApp('officer');
    await screen.findByText('Due June 20');
    setConnected(false);

    await relaunchApp();

    expect(screen.getByText('Due June 20')).toBeOnTheScreen();
  });

  test('continues its draft', async () => {
    await startMayReport();
    await pressButton('Back');

    await pressButton('Continue draft');

    expect(screen.getByLabelText('Full members')).toHaveDisplayValue('120');
  });

  test('is replaced by the next due date once it is filed', async () => {
    mockServer.addSubmission('officer', 'pct_report', { month: '2026-05-01' });

    await launchApp('officer');

    expect(await screen.findByText('Next report is due July 20')).toBeOnTheScreen();
  });

  test('is not offered again while it is queued', async () => {
    await queueMayReportOffline();

    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
    expect(screen.queryByText('Due June 20')).toBeNull();
  });
});

test('tells an officer about a staff draft', async () => {
  mockServer.addSubmission('staff', 'officer_update', { changeType: 'add', title: 'Auditor' });

  await launchApp('officer');

  expect(await screen.findByRole('button', { name: 'Add Auditor' })).toHaveTextContent(
    /Ready for your signature/,
  );
});

test('shows a staff draft of the due report once', async () => {
  mockServer.addSubmission('staff', 'pct_report', { month: '2026-05-01' });

  await launchApp('officer');

  expect(await screen.findByText('Ready for your signature · by Sam Patel')).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Monthly PCT' })).toHaveTextContent(/1$/),
  );
  expect(screen.getAllByText('May PCT report')).toHaveLength(1);
});

test('says why pulling down failed to refresh', async () => {
  await launchApp('officer');
  await screen.findByText('Start report');
  mockServer.setFailure('server_error');

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
});

test('lists the pending drafts', async () => {
  await startMayReport();
  await pressButton('Back');

  await pressButton('Pending drafts');

  expect(screen.getByRole('button', { name: 'May PCT report' })).toHaveTextContent(
    /\$4,200\.00 · Saved 9:3\d/,
  );
});

describe('a saved draft, after a relaunch', () => {
  beforeEach(async () => {
    await startMayReport();
    await screen.findByText('Saved');
    await relaunchApp();
  });

  test('is listed as recovered', () => {
    expect(screen.getByTestId('recovered-section')).toHaveTextContent(
      /Recovered drafts.*May PCT report/,
    );
  });

  test('is no longer listed as recovered once it was opened', async () => {
    await pressButton('May PCT report');
    await pressButton('Back');

    expect(screen.getByText('Pending drafts')).toBeOnTheScreen();
    expect(screen.queryByText('Recovered drafts')).toBeNull();
  });
});

test('says that a stored draft is unreadable', async () => {
  await deviceAdapters.keyValueStore.setItem(
    `users/${mockServer.getUser('officer').id}/drafts/a`,
    '{"kind":',
  );

  await launchApp('officer');

  expect(screen.getByText('1 draft couldn’t be opened')).toBeOnTheScreen();
});

test('lists a queued report under Waiting to sync', async () => {
  await queueMayReportOffline();

  expect(screen.getByTestId('sync-section')).toHaveTextContent(
    /May PCT reportSends when you reconnectQueued/,
  );
});

test('sends the queue on reconnect and announces the result', async () => {
  await queueMayReportOffline();

  setConnected(true);

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Submitted: May PCT report',
    ),
  );
  expect(mockServer.store.submissions).toHaveLength(1);
});
