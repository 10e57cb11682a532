import { screen } from '@testing-library/react-native';
import { stubFilingStatus } from '../../../test/support/filingStatus';
import { pressButton } from '../../../test/support/interactions';
import { launchApp, mockServer, setConnected, storeSession } from '../../../test/support/testApp';

function deleteOtherUsers() {
  const admin = mockServer.getUser('admin');
  mockServer.store.users.splice(0, Infinity, admin);
}

describe('review and filing', () => {
  test('counts the reports and updates that wait for review', async () => {
    mockServer.addSubmission('officer', 'pct_report');
    mockServer.addSubmission('otherOfficer', 'pct_report');
    mockServer.addSubmission('officer', 'officer_update');

    await launchApp('admin');

    expect(await screen.findByText('3 waiting for review')).toBeOnTheScreen();
    expect(screen.getByText('2 reports · 1 officer update')).toBeOnTheScreen();
  });

  test('is caught up on returning from a queue that was emptied', async () => {
    const report = mockServer.addSubmission('officer', 'pct_report');
    await launchApp('admin');
    await pressButton('Start reviewing');
    await screen.findByRole('heading', { name: 'Review queue' });
    mockServer.reviewSubmission(report.id, { status: 'accepted' });

    await pressButton('Back');

    expect(await screen.findByText('Nothing is waiting for review.')).toBeOnTheScreen();
  });

  test('shows the previous month’s progress, without returned reports', async () => {
    stubFilingStatus([
      { number: 1, status: 'accepted' },
      { number: 2, status: 'submitted' },
      { number: 3, status: 'returned' },
    ]);

    await launchApp('admin');

    expect(await screen.findByText('May PCT reports')).toBeOnTheScreen();
    expect(screen.getByText('2 of 3 affiliates filed · Due June 20')).toBeOnTheScreen();
  });

  test('opens the filing status', async () => {
    await launchApp('admin');

    await pressButton('View filing status');

    expect(await screen.findByRole('heading', { name: 'Filing status' })).toBeOnTheScreen();
  });
});

describe('set-up', () => {
  test('is absent once every step is done', async () => {
    await launchApp('admin');

    await screen.findByText('May PCT reports');

    expect(screen.queryByText('Set up Tradehall')).not.toBeOnTheScreen();
  });

  test('starts with affiliates on an empty database, and shows no other card', async () => {
    deleteOtherUsers();
    mockServer.store.affiliates.splice(0);
    mockServer.store.rates.splice(0);

    await launchApp('admin');

    expect(await screen.findByText('0 of 3 steps done')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add an affiliate' })).toBeOnTheScreen();
    expect(screen.queryByText('Nothing is waiting for review.')).not.toBeOnTheScreen();
  });

  test('continues with the rate form while one category has no rate', async () => {
    deleteOtherUsers();
    mockServer.store.rates.pop();
    await launchApp('admin');

    await pressButton('Set rates');

    expect(await screen.findByRole('heading', { name: 'New rates' })).toBeOnTheScreen();
  });

  test('ends with an invite whose role is Officer', async () => {
    deleteOtherUsers();
    await launchApp('admin');

    await pressButton('Invite an officer');

    expect(await screen.findByText(/^Signs and submits reports/)).toBeOnTheScreen();
  });

  test('returns beside the review card when an affiliate owes a month without rates', async () => {
    mockServer.addSubmission('officer', 'pct_report');
    mockServer.store.affiliates[0].firstPctMonth = '1999-03-01';

    await launchApp('admin');

    expect(await screen.findByText(/can’t file for March 1999/)).toBeOnTheScreen();
    expect(screen.getByText('1 waiting for review')).toBeOnTheScreen();
  });
});

describe('loading', () => {
  test('shows a skeleton until the server responds', async () => {
    mockServer.stubRoute('get', '/review-queue', () => {});

    await launchApp('admin');

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('loads on "Try again" after a server error', async () => {
    await storeSession('admin');
    mockServer.setFailure('server_error');
    await launchApp();
    await screen.findByText('Couldn’t check what’s waiting');
    mockServer.setFailure(null);

    await pressButton('Try again');

    expect(await screen.findByText('May PCT reports')).toBeOnTheScreen();
  });

  test('asks for a connection, and loads when it returns', async () => {
    await storeSession('admin');
    setConnected(false);
    await launchApp();
    await screen.findByText(/^This needs a connection/);

    setConnected(true);

    expect(await screen.findByText('May PCT reports')).toBeOnTheScreen();
  });
});
