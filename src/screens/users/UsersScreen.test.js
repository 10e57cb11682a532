import { FlatList } from 'react-native';
import { screen, waitFor } from '@testing-library/react-native';
import { toProfile } from '../../../dev/mock-server/queries';
import {
  pressButton,
  resizeWindow,
  selectOption,
  TABLET_SIZE,
  typeText,
} from '../../../test/support/interactions';
import { accounts, launchApp, mockServer, setConnected } from '../../../test/support/testApp';

const NEW_EMAIL = 'ann@local214.example';

async function openUsers(accountName = 'officer') {
  await launchApp(accountName);
  await pressButton('Users and staff');
}

async function openUser(name) {
  await openUsers();
  await pressButton(name);
}

async function fillNewUser(email = NEW_EMAIL) {
  await pressButton('Add user');
  await typeText('Full name', 'Ann O’Brien');
  await typeText('E-mail', email);
}

const findRow = name => screen.findByRole('button', { name });
const getNewUser = () => mockServer.store.users.find(user => user.email === NEW_EMAIL);

describe('list', () => {
  test('shows the role and status of each account of the affiliate', async () => {
    await openUsers();

    expect(await findRow('Dana Walsh (you)')).toHaveTextContent(/OfficerActive$/);
    expect(await findRow('Jo Harper')).toHaveTextContent(/StaffInactive$/);
    expect(screen.queryByText('Marcus Bell')).toBeNull();
  });

  test('loads when the connection returns', async () => {
    await launchApp('officer');
    setConnected(false);
    await pressButton('Users and staff');
    await screen.findByText('Managing users needs a connection.');

    setConnected(true);

    expect(await findRow('Sam Patel')).toBeOnTheScreen();
  });

  test('says when an administrator’s search matches nobody', async () => {
    await openUsers('admin');

    await typeText('Name or e-mail', 'zzz');

    expect(await screen.findByText('No users match.')).toBeOnTheScreen();
  });

  test('does not keep the scroll position on returning to a cached search', async () => {
    await openUsers('admin');
    await findRow('Dana Walsh');
    await typeText('Name or e-mail', 'marcus');
    await waitFor(() => expect(screen.queryByText('Dana Walsh')).toBeNull());
    await findRow('Marcus Bell');
    const previousList = screen.UNSAFE_getByType(FlatList).instance;

    await typeText('Name or e-mail', '');

    await findRow('Dana Walsh');
    // The scroll position belongs to the list's instance.
    expect(screen.UNSAFE_getByType(FlatList).instance === previousList).toBe(false);
  });

  test('lets an administrator filter by affiliate', async () => {
    await openUsers('admin');

    await pressButton(/All affiliates/);
    await pressButton('Local 88', 'radio');

    expect(await findRow('Marcus Bell')).toHaveTextContent(/Officer · Local 88/);
    expect(screen.queryByText('Dana Walsh')).toBeNull();
  });

  test('shows the detail beside the list on a tablet', async () => {
    resizeWindow(TABLET_SIZE);

    await openUser('Sam Patel');

    expect(screen.getByText(accounts.staff.email)).toBeOnTheScreen();
    expect(screen.getByText('Jo Harper')).toBeOnTheScreen();
  });
});

describe('access', () => {
  test('shows a deactivation in the list', async () => {
    await openUser('Sam Patel');

    await pressButton('Deactivate account');
    await pressButton('Deactivate');
    await screen.findByText('Reactivate account');
    await pressButton('Back');

    expect(await findRow('Sam Patel')).toHaveTextContent(/Inactive$/);
  });

  test('shows a failed deactivation in the sheet', async () => {
    await openUser('Sam Patel');
    mockServer.setFailure('server_error');

    await pressButton('Deactivate account');
    await pressButton('Deactivate');

    expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByText('Deactivate Sam Patel?')).toBeOnTheScreen();
  });

  test('reactivates an inactive user', async () => {
    const user = mockServer.getUser('inactive');
    mockServer.stubRoute('POST', `/users/${user.id}/reactivate`, (req, res) => {
      user.active = true;
      res.json(toProfile(mockServer.store, user));
    });
    await openUser('Jo Harper');

    await pressButton('Reactivate account');
    await pressButton('Reactivate');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  test('resends the invite of a user who has no password', async () => {
    mockServer.getUser('staff').password = null;
    await openUser('Sam Patel');

    await pressButton('Resend invite');
    await pressButton('Resend');

    expect(await screen.findByText('New invite sent to Sam Patel')).toBeOnTheScreen();
  });

  test('offers no deactivation of the own account', async () => {
    await openUser('Dana Walsh (you)');

    expect(screen.getByRole('heading', { name: 'Dana Walsh' })).toBeOnTheScreen();
    expect(screen.queryByText('Deactivate account')).toBeNull();
  });
});

describe('form', () => {
  test('lists a new staff member as invited', async () => {
    await openUsers();
    await fillNewUser();

    await pressButton('Send invite');

    expect(await findRow('Ann O’Brien')).toHaveTextContent(/StaffInvited$/);
  });

  test('reports a duplicate e-mail on its field', async () => {
    await openUsers();
    await fillNewUser(accounts.staff.email.toUpperCase());

    await pressButton('Send invite');

    expect(
      await screen.findByHintText('An account with this e-mail already exists.'),
    ).toHaveAccessibleName('E-mail');
  });

  test('keeps the input when the request fails', async () => {
    await openUsers();
    await fillNewUser();
    setConnected(false);

    await pressButton('Send invite');

    expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(NEW_EMAIL);
  });

  test('asks before discarding input', async () => {
    await openUsers();
    await fillNewUser();

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('asks an administrator for the affiliate together with the other missing values', async () => {
    await openUsers('admin');
    await pressButton('Add user');

    await pressButton('Send invite');

    expect(await screen.findByText('Choose a local or council.')).toBeOnTheScreen();
  });

  test('invites an administrator without an affiliate', async () => {
    await openUsers('admin');
    await fillNewUser();
    await selectOption('Role', 'admin');

    await pressButton('Send invite');

    await findRow('Ann O’Brien');
    expect(getNewUser()).toMatchObject({ role: 'admin', affiliateId: null });
  });

  test('changes another user’s role', async () => {
    await openUser('Sam Patel');
    await pressButton('Edit');
    await selectOption('Role', 'officer');

    await pressButton('Save');

    await screen.findByRole('heading', { name: 'Sam Patel' });
    expect(screen.getByText('Officer')).toBeOnTheScreen();
  });

  test('offers no change of the own role', async () => {
    await openUser('Dana Walsh (you)');

    await pressButton('Edit');

    expect(screen.getByText('You can’t change your own role.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Role/)).toBeNull();
  });

  test('returns to Sign in with the new address after a change of the own e-mail', async () => {
    await openUser('Dana Walsh (you)');
    await pressButton('Edit');
    await typeText('E-mail', NEW_EMAIL);

    await pressButton('Save');

    expect(await screen.findByText('Sign in with your new e-mail')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(NEW_EMAIL);
  });
});
