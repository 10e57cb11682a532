import { screen, waitFor } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { createFieldError } from '../../../server/contract/errors';
import {
  saveReportDraft,
  signOut,
  submitCredentials,
} from '../../../test/support/accountInteractions';
import { pressButton, typeText } from '../../../test/support/interactions';
import {
  accounts,
  deviceAdapters,
  launchApp,
  mockServer,
  relaunchApp,
  setConnected,
} from '../../../test/support/testApp';
import { getDeviceLanguage, i18n } from '../../config/i18n';

const NEW_PASSWORD = 'granite lantern harbor';

function waitForServerLanguage(language) {
  return waitFor(() => expect(mockServer.getUser('officer').language).toBe(language));
}

async function openSettings() {
  await launchApp('officer');
  await pressButton('Settings');
}

async function selectFrench() {
  await pressButton('Language');
  await pressButton('Français', 'radio');
}

async function submitPasswordChange(newPassword, confirmation = newPassword) {
  await pressButton('Change password');
  await typeText('Current password', accounts.officer.password);
  await typeText('New password', newPassword);
  await typeText('Confirm new password', confirmation);
  await pressButton('Save password');
}

describe('profile', () => {
  test('shows the account and the app version', async () => {
    await openSettings();

    expect(screen.getByRole('heading', { name: 'Dana Walsh' })).toBeOnTheScreen();
    expect(screen.getByText(accounts.officer.email)).toBeOnTheScreen();
    expect(screen.getByText('Local 214')).toBeOnTheScreen();
    expect(screen.getByText(`Tradehall version ${version}`)).toBeOnTheScreen();
  });

  test('applies a role that changed since the last launch', async () => {
    await launchApp('officer');
    mockServer.getUser('officer').role = 'staff';

    await relaunchApp();

    expect(await screen.findByText('Local 214 · Staff')).toBeOnTheScreen();
    expect(screen.queryByText('Users and staff')).toBeNull();
  });
});

describe('language', () => {
  test('translates the open screen', async () => {
    await openSettings();

    await selectFrench();

    expect(screen.getByText('Changer le mot de passe')).toBeOnTheScreen();
  });

  test('sends the choice to the server', async () => {
    await openSettings();

    await selectFrench();

    await waitForServerLanguage('fr');
  });

  test('applies the stored choice to the first screen', async () => {
    await openSettings();
    await selectFrench();
    await pressButton('Se déconnecter');
    screen.unmount();
    await i18n.changeLanguage('en');

    await launchApp();

    expect(screen.getByText('Connexion à Tradehall')).toBeOnTheScreen();
  });

  test('sends a choice that was made offline on reconnect', async () => {
    await openSettings();
    setConnected(false);
    await selectFrench();
    expect(mockServer.getUser('officer').language).toBe('en');

    setConnected(true);

    await waitForServerLanguage('fr');
  });

  test('replaces a different server language at sign-in', async () => {
    mockServer.getUser('officer').language = 'es';
    await launchApp();

    await submitCredentials('officer');

    await waitForServerLanguage('en');
  });

  test('returns to the language of the device', async () => {
    await openSettings();
    await selectFrench();
    await waitForServerLanguage('fr');

    await pressButton('Langue');
    await pressButton('Comme cet appareil', 'radio');

    expect(i18n.language).toBe(getDeviceLanguage());
    await waitForServerLanguage(getDeviceLanguage());
  });

  test('reports a choice that the device cannot store', async () => {
    await openSettings();
    jest.spyOn(deviceAdapters.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    await selectFrench();

    expect(await screen.findByText(/n’a pas pu enregistrer votre choix/)).toBeOnTheScreen();
  });
});

describe('password', () => {
  test('sends both passwords and returns to Settings', async () => {
    mockServer.stubRoute('POST', '/auth/change-password', (req, res) => res.sendStatus(204));
    await openSettings();

    await submitPasswordChange(NEW_PASSWORD);

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
    expect(mockServer.requests.find(({ path }) => path === '/auth/change-password').body).toEqual({
      currentPassword: accounts.officer.password,
      newPassword: NEW_PASSWORD,
    });
  });

  test.each([
    ['too short', 'too short', 'Use 15 to 128 characters.'],
    [NEW_PASSWORD, 'granite lantern harbour', 'The passwords don’t match.'],
  ])('rejects "%s" confirmed as "%s"', async (newPassword, confirmation, expectedMessage) => {
    await openSettings();

    await submitPasswordChange(newPassword, confirmation);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('reports a wrong current password on its field', async () => {
    mockServer.stubRoute('POST', '/auth/change-password', () => {
      throw createFieldError('currentPassword', 'password_incorrect');
    });
    await openSettings();

    await submitPasswordChange(NEW_PASSWORD);

    expect(await screen.findByHintText('This isn’t your current password.')).toHaveAccessibleName(
      'Current password',
    );
  });
});

describe('sign-out', () => {
  test('needs no confirmation and no connection when there is no draft', async () => {
    await openSettings();
    setConnected(false);

    await pressButton('Sign out');

    expect(screen.getByText('You’re signed out')).toBeOnTheScreen();
  });

  test('asks first when a draft is unsent', async () => {
    await launchApp('officer');
    await saveReportDraft('120');
    await pressButton('Settings');

    await pressButton('Sign out');

    expect(screen.getByText(/^1 draft hasn’t been sent/)).toBeOnTheScreen();
  });

  test('keeps the session after Cancel', async () => {
    await launchApp('officer');
    await saveReportDraft('120');
    await pressButton('Settings');
    await pressButton('Sign out');

    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('does not call a draft safe that the device could not store', async () => {
    await launchApp('officer');
    jest.spyOn(deviceAdapters.keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));
    await saveReportDraft('120');

    await signOut();

    expect(await screen.findByText(/couldn’t save your latest changes/)).toBeOnTheScreen();
    expect(screen.queryByText(/is safe on this device/)).toBeNull();
  });

  test('says afterwards that the draft is safe', async () => {
    await launchApp('officer');
    await saveReportDraft('120');

    await signOut();

    expect(await screen.findByText('Your draft is safe on this device.')).toBeOnTheScreen();
  });
});
