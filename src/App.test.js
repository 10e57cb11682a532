import { focusManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import {
  openReportDraft,
  saveReportDraft,
  signOut,
  startReport,
  submitCredentials,
} from '../test/support/accountInteractions';
import { pressButton, signForm } from '../test/support/interactions';
import {
  launchApp,
  mockServer,
  relaunchApp,
  setAppState,
  setConnected,
  setDeviceLocale,
} from '../test/support/testApp';

const MARCH_REPORT = { month: '2026-03-01' };

async function loadReportList() {
  mockServer.addSubmission('officer', 'pct_report', MARCH_REPORT);
  await launchApp('officer');
  await pressButton('Monthly PCT');
  await screen.findAllByText(/^March/);
  // From here on, a listed report can only come from a cache.
  mockServer.stubRoute('GET', '/pct-reports', (req, res) => res.sendStatus(500));
}

describe('a second user of the device', () => {
  async function queueReportAndSwitchUser() {
    await launchApp('officer');
    await startReport('120');
    await signForm();
    await pressButton('Review');
    setConnected(false);
    await pressButton('Submit');
    await relaunchApp();
    await signOut();
    await screen.findByText('1 item hasn’t been sent yet. Sign in to send it.');
    setConnected(true);
    await submitCredentials('otherOfficer');
    await screen.findByText('Start report');
  }

  test('neither sees nor sends the first user’s queued report', async () => {
    await queueReportAndSwitchUser();

    expect(screen.queryByText('Waiting to sync')).toBeNull();
    expect(mockServer.requests).not.toContainEqual(
      expect.objectContaining({ method: 'POST', path: '/pct-reports' }),
    );
  });

  test('leaves the report for the first user’s next sign-in', async () => {
    await queueReportAndSwitchUser();

    await signOut();
    await submitCredentials('officer');

    await waitFor(() =>
      expect(mockServer.store.submissions).toMatchObject([
        { authorId: mockServer.getUser('officer').id, totalCents: 420_000 },
      ]),
    );
  });

  test('sees none of the first user’s cached reports', async () => {
    await loadReportList();
    await pressButton('Back');
    await signOut();

    await submitCredentials('otherOfficer');
    await pressButton('Monthly PCT');

    expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
  });
});

test('a move to another affiliate discards the cached reports', async () => {
  await loadReportList();
  mockServer.getUser('officer').affiliateId = mockServer.getUser('otherOfficer').affiliateId;

  setAppState('background');
  setAppState('active');
  await screen.findByText('Local 88 · Officer');
  await pressButton('Monthly PCT');

  expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
});

// Android then mounts App again, and every module keeps its state.
describe('after Android recreates the activity', () => {
  test('the app follows a changed device language', async () => {
    await launchApp();
    setDeviceLocale('fr-CA');

    await relaunchApp();

    expect(screen.getByText('Connexion à Tradehall')).toBeOnTheScreen();
  });

  test('queries are in the foreground, where they poll an unreachable server', async () => {
    await launchApp();
    setAppState('background');

    await relaunchApp();

    expect(focusManager.isFocused()).toBe(true);
  });
});

describe('after a render error', () => {
  beforeEach(async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    mockServer.stubRoute('GET', '/users', (req, res) =>
      res.json({ items: [{ id: 'malformed' }], page: 1, hasMore: false }),
    );
    await launchApp('officer');
    await saveReportDraft('120');
    await pressButton('Users and staff');
    await screen.findByText(/Your drafts are safe on this device/);
  });

  test('"Try again" returns to Home with the draft', async () => {
    await pressButton('Try again');
    await openReportDraft();

    expect(await screen.findByLabelText('Full members')).toHaveDisplayValue('120');
  });

  test('"Sign out" opens Sign in', async () => {
    await pressButton('Sign out');

    expect(await screen.findByText('You’re signed out')).toBeOnTheScreen();
  });
});
