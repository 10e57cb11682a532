// Arranges officer updates on the mock server, and drives the update form.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressButton, selectOption, signForm, typeText } from './interactions';
import { launchApp, mockServer } from './testApp';

/** Returns the stored position of the officer named `personName`. */
export function getPosition(personName) {
  return mockServer.store.officerPositions.find(position => position.personName === personName);
}

/** Stores an update in which Chris Dubois replaces Elena Cruz as President of Local 214. */
export function addReplacement(accountName, overrides) {
  return mockServer.addSubmission(accountName, 'officer_update', {
    changeType: 'replace',
    title: 'President',
    positionId: getPosition('Elena Cruz').id,
    personName: 'Chris Dubois',
    ...overrides,
  });
}

export function addReturnedReplacement(comment = 'Check the date.') {
  return mockServer.reviewSubmission(addReplacement('officer').id, { status: 'returned', comment });
}

export async function openUpdateList(accountName) {
  await launchApp(accountName);
  await pressButton('Officer updates');
}

export async function openNewUpdate(accountName) {
  await openUpdateList(accountName);
  await pressButton('New update');
  // The prompt appears once the directory has loaded.
  await screen.findByText(/^Choose (a title|an affiliate) first$/);
}

/** Fills in the form so that Chris Dubois replaces the President. */
export async function fillReplacement() {
  await selectOption('Officer title', 'President');
  await typeText('New officer’s name', 'Chris Dubois');
  await typeText('Reason', 'Elected in May.');
}

export async function selectEffectiveDate(date) {
  await pressButton(/^Effective date, /);
  await act(async () => fireEvent.changeText(screen.getByTestId('date-picker'), date));
}

export async function signAndSubmitUpdate() {
  await signForm();
  await pressButton('Submit');
  await screen.findByRole('heading', { name: 'Submitted' });
}
