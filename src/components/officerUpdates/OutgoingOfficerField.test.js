import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { pressButton, selectOption, typeText } from '../../../test/support/interactions';
import {
  addReturnedReplacement,
  fillReplacement,
  getPosition,
  openNewUpdate,
  selectEffectiveDate,
  signAndSubmitUpdate,
} from '../../../test/support/officerUpdates';
import { launchApp, mockServer, relaunchApp, storeSession } from '../../../test/support/testApp';

const NOT_IN_DIRECTORY_TEXT = /^The directory no longer lists Elena Cruz/;

async function selectAffiliate(name) {
  await pressButton(/^Affiliate, /);
  await pressButton(name, 'radio');
}

describe('when several officers share the title', () => {
  let position;

  beforeEach(async () => {
    position = { ...getPosition('Elena Cruz'), id: randomUUID(), personName: 'Lee Park' };
    mockServer.store.officerPositions.push(position);
    await openNewUpdate('officer');
    await fillReplacement();
  });

  test('requires a choice', async () => {
    await pressButton('Submit');

    expect(screen.getByText('Choose the outgoing officer.')).toBeOnTheScreen();
  });

  test('sends the chosen position', async () => {
    await selectOption('Outgoing officer', position.id);

    await signAndSubmitUpdate();

    expect(mockServer.store.submissions).toMatchObject([{ positionId: position.id }]);
  });
});

test('says so when nobody holds the title', async () => {
  await openNewUpdate('officer');
  await fillReplacement();

  await selectOption('Officer title', 'Auditor');

  expect(screen.getByText(/^Nobody holds this title now/)).toBeOnTheScreen();
});

test('offers a retry when the directory was never downloaded', async () => {
  await storeSession('officer');
  mockServer.setFailure('server_error');
  await launchApp();
  await pressButton('Officer updates');
  await pressButton('New update');
  await screen.findByText('Couldn’t load the officers');

  mockServer.setFailure(null);
  await pressButton('Try again');

  expect(await screen.findByText('Choose a title first')).toBeOnTheScreen();
});

test('warns when the term ends before the effective date', async () => {
  getPosition('Elena Cruz').endDate = '2026-06-30';
  await openNewUpdate('officer');
  await fillReplacement();

  await selectEffectiveDate('2026-07-01');

  expect(screen.getByText(/^Elena Cruz’s term ends on June 30, 2026/)).toBeOnTheScreen();
});

test('a returned update keeps a position that has left the directory', async () => {
  const { positionId } = addReturnedReplacement();
  getPosition('Elena Cruz').endDate = '2026-06-10';
  await launchApp('officer');
  await pressButton('Replace President');
  await screen.findByText(NOT_IN_DIRECTORY_TEXT);

  await signAndSubmitUpdate();

  expect(mockServer.store.submissions).toMatchObject([{ status: 'submitted', positionId }]);
});

test('a recovered draft keeps a position that has left the directory', async () => {
  const position = getPosition('Elena Cruz');
  await openNewUpdate('officer');
  await fillReplacement();
  await screen.findByText('Saved');
  position.endDate = '2026-06-10';
  await relaunchApp();
  await pressButton('Replace President');
  await screen.findByText(NOT_IN_DIRECTORY_TEXT);

  await signAndSubmitUpdate();

  expect(mockServer.store.submissions).toMatchObject([{ positionId: position.id }]);
});

test('starts from an officer in the directory', async () => {
  await launchApp('officer');
  await pressButton('Directory');
  await pressButton('Local 214');
  await pressButton(/^Pat Nguyen/);
  await pressButton('Remove');
  await typeText('Reason', 'Moved away.');

  await signAndSubmitUpdate();

  expect(mockServer.store.submissions).toMatchObject([
    { changeType: 'remove', title: 'Recording Secretary', personName: 'Pat Nguyen' },
  ]);
});

test('an admin picks among the officers of the chosen affiliate', async () => {
  await openNewUpdate('admin');
  await selectAffiliate('Local 88');
  await fillReplacement();

  await signAndSubmitUpdate();

  const { id: positionId, affiliateId } = getPosition('Irene Novak');
  expect(mockServer.store.submissions).toMatchObject([{ affiliateId, positionId }]);
});

test('an admin’s change of affiliate clears the outgoing officer', async () => {
  await openNewUpdate('admin');
  await selectAffiliate('Local 214');
  await fillReplacement();

  await selectAffiliate('Local 88');
  await pressButton('Submit');

  expect(screen.getByText('Choose the outgoing officer.')).toBeOnTheScreen();
  expect(screen.queryByText(/Elena Cruz/, { includeHiddenElements: true })).not.toBeOnTheScreen();
});
