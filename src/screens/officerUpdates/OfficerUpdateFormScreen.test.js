import { TextInput } from 'react-native';
import { screen } from '@testing-library/react-native';
import { pressButton, selectOption, signForm, typeText } from '../../../test/support/interactions';
import {
  addReturnedReplacement,
  fillReplacement,
  getPosition,
  openNewUpdate,
  selectEffectiveDate,
  signAndSubmitUpdate,
} from '../../../test/support/officerUpdates';
import { launchApp, mockServer, relaunchApp, setConnected } from '../../../test/support/testApp';
import { CUSTOM_TITLE_OPTION } from '../../services/officerUpdateForm';

test('submits a signed replacement', async () => {
  await openNewUpdate('officer');
  await fillReplacement();
  await selectEffectiveDate('2026-07-01');

  await signAndSubmitUpdate();

  expect(mockServer.store.submissions).toMatchObject([
    {
      status: 'submitted',
      changeType: 'replace',
      positionId: getPosition('Elena Cruz').id,
      personName: 'Chris Dubois',
      effectiveDate: '2026-07-01',
    },
  ]);
});

test('submits an addition with a free-text title', async () => {
  await openNewUpdate('officer');
  await fillReplacement();
  await selectOption('Change type', 'add');
  await selectOption('Officer title', CUSTOM_TITLE_OPTION);
  await typeText('Other title', 'Organizer');

  await signAndSubmitUpdate();

  expect(mockServer.store.submissions).toMatchObject([
    { changeType: 'add', title: 'Organizer', positionId: null },
  ]);
});

test.each([
  ['add', /^Outgoing officer/],
  ['remove', /^New officer’s name/],
])('changeType=%s hides the field %s', async (changeType, label) => {
  await openNewUpdate('officer');
  await fillReplacement();
  await screen.findByLabelText(label);

  await selectOption('Change type', changeType);

  expect(screen.queryByLabelText(label)).not.toBeOnTheScreen();
});

test('a removal does not send the values that were typed for an incoming officer', async () => {
  await openNewUpdate('officer');
  await fillReplacement();
  await typeText('E-mail (optional)', 'chris@');
  await selectOption('Change type', 'remove');

  await signAndSubmitUpdate();

  expect(mockServer.store.submissions).toMatchObject([
    { changeType: 'remove', personName: 'Elena Cruz', contactEmail: null },
  ]);
});

test('keeps the typed name while the change type hides it', async () => {
  await openNewUpdate('officer');
  await fillReplacement();

  await selectOption('Change type', 'remove');
  await selectOption('Change type', 'replace');

  expect(screen.getByLabelText('New officer’s name')).toHaveDisplayValue('Chris Dubois');
});

test('focuses the first invalid field even if it was mounted last', async () => {
  await openNewUpdate('officer');
  await selectOption('Officer title', CUSTOM_TITLE_OPTION);
  const focusSpy = jest.spyOn(TextInput.prototype, 'focus').mockClear();

  await pressButton('Submit');

  expect(focusSpy.mock.contexts[0].props['aria-label']).toBe('Other title');
});

test('does not submit without a signature', async () => {
  await openNewUpdate('officer');
  await fillReplacement();

  await pressButton('Submit');

  expect(await screen.findByText('Signature required')).toBeOnTheScreen();
  expect(mockServer.store.submissions).toEqual([]);
});

test('clears the signature when the title changes', async () => {
  await openNewUpdate('officer');
  await fillReplacement();
  await signForm();

  await selectOption('Officer title', 'Vice President');

  expect(screen.getByText(/Your signature was cleared/)).toBeOnTheScreen();
});

describe('offline, a date before the outgoing officer’s start date', () => {
  const errorText = 'The date can’t be before this officer took office.';

  beforeEach(async () => {
    getPosition('Elena Cruz').startDate = '2026-03-01';
    await openNewUpdate('officer');
    setConnected(false);
    await fillReplacement();
    await selectEffectiveDate('2026-02-28');
  });

  test('is an error', () => {
    expect(screen.getByText(errorText)).toBeOnTheScreen();
  });

  test('is accepted for another officer who started earlier', async () => {
    await selectOption('Officer title', 'Vice President');

    expect(screen.queryByText(errorText)).not.toBeOnTheScreen();
  });
});

test('queues an update offline and sends it on reconnect', async () => {
  await openNewUpdate('officer');
  setConnected(false);
  await fillReplacement();
  await signForm();
  await pressButton('Submit');
  expect(await screen.findByText('Queued, not sent yet.')).toBeOnTheScreen();

  setConnected(true);

  expect(await screen.findByRole('heading', { name: 'Submitted' })).toBeOnTheScreen();
  expect(mockServer.store.submissions).toHaveLength(1);
});

test('recovers a signed draft after a relaunch', async () => {
  await openNewUpdate('officer');
  await fillReplacement();
  await signForm();
  await screen.findByText('Saved');

  await relaunchApp();
  await pressButton('Replace President');

  expect(screen.getByLabelText('New officer’s name')).toHaveDisplayValue('Chris Dubois');
  expect(screen.getByRole('img', { name: 'Signature' })).toBeOnTheScreen();
});

test('an untouched form leaves no draft', async () => {
  await openNewUpdate('officer');

  await pressButton('Back');

  expect(await screen.findByText('No updates from you yet')).toBeOnTheScreen();
});

test('staff can neither sign nor submit', async () => {
  await openNewUpdate('staff');

  await fillReplacement();

  expect(screen.queryByRole('button', { name: /^(Submit|Tap to sign)$/ })).not.toBeOnTheScreen();
});

test('staff send an unsigned draft to an officer', async () => {
  await openNewUpdate('staff');
  await fillReplacement();

  await pressButton('Send to an officer');

  await screen.findByRole('heading', { name: 'Sent to your officers' });
  expect(mockServer.store.submissions).toMatchObject([{ status: 'draft', signatureSvg: null }]);
});

test('a returned update reopens with the comment', async () => {
  addReturnedReplacement('Use the installation date.');
  await launchApp('officer');

  await pressButton('Replace President');

  expect(screen.getByText('Use the installation date.')).toBeOnTheScreen();
});

test('a returned update is resubmitted as the same record', async () => {
  const { id } = addReturnedReplacement();
  await launchApp('officer');
  await pressButton('Replace President');

  await selectEffectiveDate('2026-06-15');
  await signAndSubmitUpdate();

  expect(mockServer.store.submissions).toMatchObject([{ id, effectiveDate: '2026-06-15' }]);
});
