import { accounts, expect, test } from './support/fixtures.js';
import { setPassword, waitForPasswordMail } from './support/passwordLinks.js';

const NEW_PASSWORD = 'granite lantern harbor';
const INACTIVE_MESSAGE = 'Your account is inactive; contact your administrator.';

/** `action` is `Deactivate` or `Reactivate`. */
async function changeAccess(officer, { fullName }, action) {
  await officer.tapButton('Users and staff');
  await officer.tapButton(fullName);
  await officer.tapButton(`${action} account`);
  await officer.tapButton(action);
  await expect(officer.getText(`${action}d: ${fullName}`)).toBeVisible();
}

test('staff cannot manage users', async ({ openDevice }) => {
  const staff = await openDevice('staff');

  await expect(staff.getButton('Users and staff')).toHaveCount(0);
});

test('a deactivated user is locked out', async ({ openDevice }) => {
  await changeAccess(await openDevice('officer'), accounts.staff, 'Deactivate');
  const staff = await openDevice();

  await staff.submitCredentials(accounts.staff);

  await expect(staff.getText(INACTIVE_MESSAGE)).toBeVisible();
});

test('a deactivation ends an open session', async ({ openDevice }) => {
  const staff = await openDevice('staff');

  await changeAccess(await openDevice('officer'), accounts.staff, 'Deactivate');
  await staff.forceCloseAndRelaunch();

  await expect(staff.getText(INACTIVE_MESSAGE)).toBeVisible();
});

test('a reactivated user signs in again', async ({ openDevice }) => {
  await changeAccess(await openDevice('officer'), accounts.inactive, 'Reactivate');

  const staff = await openDevice('inactive');

  await expect(staff.getText('Local 214 · Staff')).toBeVisible();
});

test('an invited staff member sets a password and signs in', async ({
  openDevice,
  page,
  apiServer,
  smtpServer,
}) => {
  const email = 'ann.obrien@local214.example';
  const officer = await openDevice('officer');
  await officer.tapButton('Users and staff');
  await officer.tapButton('Add user');
  await officer.getInput('Full name').fill('Ann O’Brien');
  await officer.getInput('E-mail').fill(email);
  await officer.tapButton('Send invite');
  await expect(officer.getButton('Ann O’Brien')).toContainText('Invited');

  const { text } = await waitForPasswordMail(smtpServer, email);
  await setPassword({ page, apiServer, text, password: NEW_PASSWORD });
  const staff = await openDevice();
  await staff.signIn({ email, password: NEW_PASSWORD });

  await expect(staff.getText('Local 214 · Staff')).toBeVisible();
});

test('a user resets a forgotten password', async ({ openDevice, page, apiServer, smtpServer }) => {
  const { email } = accounts.officer;
  const officer = await openDevice();
  await officer.getInput('E-mail').fill(email);
  await officer.tapButton('Forgot password?');
  await officer.tapButton('Send link');

  const { text } = await waitForPasswordMail(smtpServer, email);
  await setPassword({ page, apiServer, text, password: NEW_PASSWORD });
  await officer.tapButton('Back to sign in');
  await officer.signIn({ email, password: NEW_PASSWORD });

  await expect(officer.getText('Local 214 · Officer')).toBeVisible();
});

test('a changed password works at the next sign-in', async ({ openDevice }) => {
  const { email, password } = accounts.officer;
  const officer = await openDevice('officer');
  await officer.tapButton('Settings');
  await officer.tapButton('Change password');
  await officer.getInput('Current password').fill(password);
  await officer.getInput('New password').fill(NEW_PASSWORD);
  await officer.getInput('Confirm new password').fill(NEW_PASSWORD);
  await officer.tapButton('Save password');

  await officer.tapButton('Sign out');
  await officer.signIn({ email, password: NEW_PASSWORD });

  await expect(officer.getText('Local 214 · Officer')).toBeVisible();
});

test('the app starts in the language of the device', async ({ openDevice }) => {
  const device = await openDevice(null, { locale: 'es-MX' });

  await expect(device.getText('Inicie sesión en Tradehall')).toBeVisible();
});

test('a chosen language applies after a relaunch and to mail', async ({
  openDevice,
  smtpServer,
}) => {
  const officer = await openDevice('officer');
  await officer.tapButton('Settings');
  await officer.tapButton('Language');
  const profileUpdate = officer.page.waitForResponse(
    response => response.request().method() === 'PUT',
  );
  await officer.page.getByRole('radio', { name: 'Français' }).click();
  await profileUpdate;
  await officer.tapButton('Se déconnecter');

  await officer.forceCloseAndRelaunch();
  await officer.tapButton('Mot de passe oublié?');
  await officer.tapButton('Envoyer le lien');

  const message = await waitForPasswordMail(smtpServer, accounts.officer.email);
  expect(message.subject).toContain('mot de passe');
});
