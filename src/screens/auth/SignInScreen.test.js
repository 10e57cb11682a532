import { screen } from '@testing-library/react-native';
import { ApiError } from '../../../server/contract/errors';
import { submitCredentials } from '../../../test/support/accountInteractions';
import { pressButton, typeText } from '../../../test/support/interactions';
import {
  accounts,
  launchApp,
  mockServer,
  setConnected,
  storeSession,
} from '../../../test/support/testApp';

const INACTIVE_MESSAGE = 'Your account is inactive; contact your administrator.';
const OFFLINE_BANNER = /^You’re offline/;

describe('sign-in', () => {
  test('reports a wrong password', async () => {
    await launchApp();

    await submitCredentials('officer', 'wrong password');

    expect(await screen.findByText('The e-mail or password is incorrect.')).toBeOnTheScreen();
  });

  test('reports an inactive account', async () => {
    await launchApp();

    await submitCredentials('inactive');

    expect(await screen.findByText(INACTIVE_MESSAGE)).toBeOnTheScreen();
  });

  test('says that it needs a connection', async () => {
    await launchApp();
    setConnected(false);

    await submitCredentials('officer');

    expect(await screen.findByText('Signing in needs a connection.')).toBeOnTheScreen();
  });

  test('shows the offline banner for an unreachable server until a request succeeds', async () => {
    await launchApp();
    mockServer.setFailure('dropped_connection');
    await submitCredentials('officer');
    await screen.findByText('Signing in needs a connection.');
    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();

    mockServer.setFailure(null);
    await pressButton('Sign in');

    await screen.findByText('Good morning, Dana');
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });
});

describe('notices', () => {
  test('tells a user who was deactivated while signed in', async () => {
    await storeSession('staff');
    mockServer.getUser('staff').active = false;

    await launchApp();

    expect(await screen.findByText(INACTIVE_MESSAGE)).toBeOnTheScreen();
  });

  test('tells a user whose session ended on the server', async () => {
    await storeSession('staff');
    mockServer.store.sessions = [];

    await launchApp();

    expect(await screen.findByText('Your session has ended')).toBeOnTheScreen();
  });

  test('fills in the e-mail address of the user whose session ended', async () => {
    await storeSession('staff');
    mockServer.store.sessions = [];

    await launchApp();

    expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue(accounts.staff.email);
  });
});

describe('forgot password', () => {
  async function requestReset(email) {
    await launchApp();
    await typeText('E-mail', email);
    await pressButton('Forgot password?');
    await pressButton('Send link');
  }

  test('requests a link for the address that was typed on Sign in', async () => {
    await requestReset(' Ann@Local214.example ');

    expect(await screen.findByRole('heading', { name: 'Check your e-mail' })).toBeOnTheScreen();
    expect(mockServer.requests).toMatchObject([
      { path: '/auth/forgot', body: { email: 'ann@local214.example' } },
    ]);
  });

  test('rejects an invalid address', async () => {
    await requestReset('ann@');

    expect(await screen.findByText('Enter a valid e-mail address.')).toBeOnTheScreen();
  });

  test('shows the server’s refusal', async () => {
    mockServer.stubRoute('POST', '/auth/forgot', () => {
      throw new ApiError('rate_limited');
    });

    await requestReset('ann@local214.example');

    expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
  });
});
