import { screen } from '@testing-library/react-native';
import {
  pressButton,
  resizeWindow,
  TABLET_SIZE,
  typeText,
} from '../../../test/support/interactions';
import {
  addReplacement,
  addReturnedReplacement,
  fillReplacement,
  openNewUpdate,
  openUpdateList,
  signAndSubmitUpdate,
} from '../../../test/support/officerUpdates';
import { launchApp, mockServer, relaunchApp, setConnected } from '../../../test/support/testApp';

const findRow = name => screen.findByRole('button', { name });
const queryRow = name => screen.queryByRole('button', { name });

test('opens on the user’s own updates', async () => {
  addReplacement('officer');
  mockServer.addSubmission('staff', 'officer_update', { title: 'Auditor' });

  await openUpdateList('officer');

  expect(await findRow('Replace President')).toHaveTextContent(
    /Chris Dubois · Jun 10, 2026 by Dana WalshSubmitted/,
  );
  expect(queryRow('Add Auditor')).not.toBeOnTheScreen();
});

test('All lists the updates of other authors and names them', async () => {
  mockServer.addSubmission('staff', 'officer_update', { title: 'Auditor' });
  await openUpdateList('officer');

  await pressButton('All', 'radio');

  expect(await findRow('Add Auditor')).toHaveTextContent(/by Sam Patel/);
});

test('an admin filters by affiliate', async () => {
  addReplacement('officer');
  mockServer.addSubmission('otherOfficer', 'officer_update', { title: 'Auditor' });
  await openUpdateList('admin');
  await pressButton('All', 'radio');
  await findRow('Replace President');

  await pressButton('All affiliates');
  await pressButton('Local 88', 'radio');

  expect(await findRow('Add Auditor')).toHaveTextContent(/Local 88 · by Marcus Bell/);
  expect(queryRow('Replace President')).not.toBeOnTheScreen();
});

test('shows a skeleton while loading', async () => {
  mockServer.stubRoute('get', '/officer-updates', () => {});

  await openUpdateList('officer');

  expect(screen.getByRole('progressbar', { name: 'Loading…' })).toBeOnTheScreen();
});

test('loads again after a server error', async () => {
  addReplacement('officer');
  await launchApp('officer');
  mockServer.setFailure('server_error');
  await pressButton('Officer updates');
  await screen.findByText('Couldn’t load this');

  mockServer.setFailure(null);
  await pressButton('Try again');

  expect(await findRow('Replace President')).toBeOnTheScreen();
});

test('lists a new update after it is submitted', async () => {
  await openNewUpdate('officer');
  await fillReplacement();
  await signAndSubmitUpdate();

  await pressButton('Done');

  expect(await findRow('Replace President')).toHaveTextContent(/Submitted/);
});

test('opens an update from the stored list after an offline launch', async () => {
  addReplacement('officer', { reason: 'Elected in May.' });
  await openUpdateList('officer');
  await findRow('Replace President');
  setConnected(false);
  await relaunchApp();

  await pressButton('Officer updates');
  await pressButton('Replace President');

  expect(await screen.findByText('Couldn’t load the signature and history')).toBeOnTheScreen();
  expect(screen.getByText('Elected in May.')).toBeOnTheScreen();
});

describe('with unsent changes to a returned update', () => {
  let update;

  beforeEach(async () => {
    update = addReturnedReplacement();
    await openUpdateList('officer');
    await pressButton('Replace President');
    await typeText('New officer’s name', 'Lee Park');
  });

  test('lists the draft in place of the record', async () => {
    await pressButton('Back');

    expect(await findRow('Replace President')).toHaveTextContent(/Lee Park.*Draft/);
  });

  test('lists the record too once someone else has submitted it', async () => {
    update.status = 'submitted';

    await pressButton('Back');

    expect(await findRow(/Chris Dubois/)).toHaveTextContent(/Submitted/);
    expect(queryRow(/Lee Park/)).toHaveTextContent(/Draft/);
  });
});

test('a tablet closes the detail that a new filter excludes', async () => {
  resizeWindow(TABLET_SIZE);
  addReplacement('staff');
  await openUpdateList('officer');
  await pressButton('All', 'radio');
  await pressButton('Replace President');
  await screen.findByRole('heading', { name: 'Replace President' });

  await pressButton('Mine', 'radio');

  expect(screen.getByText('Nothing selected')).toBeOnTheScreen();
});
