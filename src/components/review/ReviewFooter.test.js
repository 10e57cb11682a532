import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, typeText } from '../../../test/support/interactions';
import { addReplacement, getPosition } from '../../../test/support/officerUpdates';
import { deviceAdapters, launchApp, mockServer } from '../../../test/support/testApp';
import { REQUEST_TIMEOUT_MS } from '../../services/httpClient';

let update;

beforeEach(async () => {
  update = addReplacement('officer');
  await launchApp('admin');
  await pressButton('Review queue');
  await pressButton('Local 214 · Replace President');
  await screen.findByText('History');
});

async function acceptUpdate() {
  await pressButton('Accept');
  await screen.findByText('Accept this update?');
  await pressButton('Accept');
}

async function returnUpdate(comment) {
  await pressButton('Return with comment');
  await typeText('Comment', comment);
  await pressButton('Return');
}

test('accepts an update and goes back to the queue', async () => {
  await acceptUpdate();

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(update.status).toBe('accepted');
});

test('stores the changed directory after an acceptance', async () => {
  await acceptUpdate();
  await screen.findByText('Nothing to review');

  const { valueByKey } = deviceAdapters.keyValueStore;
  await waitFor(() =>
    expect([...valueByKey.values()].join()).toContain(getPosition('Chris Dubois').id),
  );
});

test('returns an update with the comment', async () => {
  await returnUpdate('Check the date.');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(update).toMatchObject({ status: 'returned', reviewComment: 'Check the date.' });
});

test('does not return an update with a blank comment', async () => {
  await returnUpdate(' ');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(update.status).toBe('submitted');
});

test('keeps the comment when the request fails', async () => {
  mockServer.setFailure('server_error');

  await returnUpdate('Check the date.');

  expect(await screen.findByText(/^Something went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Check the date.');
});

test('keeps the return sheet open while its request is pending', async () => {
  mockServer.stubRoute('post', '/review/:id/return', () => {});
  await returnUpdate('Check the date.');

  await pressButton('Close');

  expect(screen.getByLabelText('Comment')).toBeOnTheScreen();
});

test('a decision that times out can be sent again', async () => {
  const setTimeoutSpy = jest.spyOn(global, 'setTimeout');
  const handleRequest = jest.fn((req, res, next) => next()).mockImplementationOnce(() => {});
  mockServer.stubRoute('post', '/review/:id/return', handleRequest);
  await returnUpdate('Check the date.');
  const [fireTimeout] = setTimeoutSpy.mock.calls.findLast(
    ([, delayMs]) => delayMs === REQUEST_TIMEOUT_MS,
  );
  setTimeoutSpy.mockRestore();
  await waitFor(() => expect(handleRequest).toHaveBeenCalled());

  fireTimeout();
  await screen.findByText(/^Tradehall didn’t answer in time/);
  await pressButton('Return');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(update.reviewComment).toBe('Check the date.');
});

test('says when the outgoing officer was already replaced', async () => {
  const otherUpdate = addReplacement('officer', { personName: 'Lee Park' });
  mockServer.reviewSubmission(otherUpdate.id, { status: 'accepted' });

  await acceptUpdate();

  expect(await screen.findByText(/already removed or replaced/)).toBeOnTheScreen();
});

test('shows the decision that another reviewer made first', async () => {
  mockServer.reviewSubmission(update.id, { status: 'returned', comment: 'Check the date.' });

  await acceptUpdate();

  expect(await screen.findByText(/^Returned · Alicia Romero/)).toBeOnTheScreen();
  expect(update.status).toBe('returned');
});

test('closes the confirmation and shows the new values of a resubmitted update', async () => {
  Object.assign(update, { version: update.version + 2, personName: 'Lee Park' });

  await acceptUpdate();

  expect(await screen.findByText('This changed since you last saw it')).toBeOnTheScreen();
  expect(screen.getByText('Lee Park')).toBeOnTheScreen();
  expect(screen.queryByText('Accept this update?')).not.toBeOnTheScreen();
  expect(update.status).toBe('submitted');
});

test('shows that an acceptance took effect although its response was lost', async () => {
  mockServer.stubRoute('post', '/review/:id/accept', (req, res, next) => {
    req.socket.destroy();
    next();
  });

  await acceptUpdate();

  expect(await screen.findByText(/^Accepted · Alicia Romero/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).not.toBeOnTheScreen();
});
