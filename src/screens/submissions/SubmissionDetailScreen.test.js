import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/support/interactions';
import {
  addReplacement,
  addReturnedReplacement,
  getPosition,
  openUpdateList,
} from '../../../test/support/officerUpdates';
import { mockServer, setConnected } from '../../../test/support/testApp';

async function openUpdate(accountName) {
  await openUpdateList(accountName);
  await pressButton('All', 'radio');
  await pressButton(/^(Add|Remove|Replace) President/);
}

test.each([
  ['replace', 'Chris Dubois', /^Before, Elena Cruz/, /^After, Chris Dubois/],
  ['add', 'Chris Dubois', 'Before, New or vacant position', /^After, Chris Dubois/],
  ['remove', 'Elena Cruz', /^Before, Elena Cruz/, 'After, No successor'],
])(
  'shows the position before and after changeType=%s',
  async (changeType, personName, beforeLabel, afterLabel) => {
    addReplacement('officer', { changeType, personName });

    await openUpdate('officer');

    expect(screen.getByLabelText(beforeLabel)).toBeOnTheScreen();
    expect(screen.getByLabelText(afterLabel)).toBeOnTheScreen();
  },
);

test('shows the effective date, contacts, reason and signature', async () => {
  addReplacement('officer', {
    effectiveDate: '2026-07-01',
    contactPhone: '(312) 555-0172',
    contactEmail: 'chris@mail.example',
    reason: 'Elected in May.',
  });

  await openUpdate('officer');

  expect(await screen.findByRole('img', { name: 'Signature' })).toBeOnTheScreen();
  for (const text of ['July 1, 2026', '(312) 555-0172', 'chris@mail.example', 'Elected in May.']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('warns a reviewer of a term that ends before the effective date', async () => {
  addReplacement('officer', { effectiveDate: '2026-07-01' });
  getPosition('Elena Cruz').endDate = '2026-06-30';

  await openUpdate('admin');

  expect(screen.getByText(/^Elena Cruz’s term ends on June 30, 2026/)).toBeOnTheScreen();
});

test('lists the history newest first, with the reviewer’s comment', async () => {
  addReturnedReplacement('Check the date.');

  await openUpdate('admin');

  const [newestEvent, oldestEvent] = await screen.findAllByText(/ · Jun 10, 2026, /);
  expect(newestEvent).toHaveTextContent(/^“Check the date.” Alicia Romero/);
  expect(oldestEvent).toHaveTextContent(/^Dana Walsh/);
});

test('an officer has no action on a submitted update', async () => {
  addReplacement('officer');

  await openUpdate('officer');

  await screen.findByText('History');
  expect(screen.queryByRole('button', { name: /^(Accept|Return|Edit|Delete)/ })).toBeNull();
});

test('a reviewer cannot return an accepted update', async () => {
  mockServer.reviewSubmission(addReplacement('officer').id, { status: 'accepted' });

  await openUpdate('admin');

  await screen.findByText('History');
  expect(screen.queryByRole('button', { name: 'Return with comment' })).not.toBeOnTheScreen();
});

test('offers no decision while the signature is loading', async () => {
  addReplacement('officer');
  mockServer.stubRoute('get', '/officer-updates/:id', () => {});

  await openUpdate('admin');

  expect(screen.getByRole('progressbar', { name: 'Loading…' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).not.toBeOnTheScreen();
});

test('offline, prefers the list’s newer copy to a detail that was loaded earlier', async () => {
  const { id } = addReplacement('officer');
  await openUpdate('officer');
  await screen.findByText('History');
  mockServer.reviewSubmission(id, { status: 'accepted' });
  await pressButton('Back');
  await screen.findByText('Accepted');
  setConnected(false);

  await pressButton('Replace President');

  await screen.findByText('Couldn’t load the signature and history');
  expect(screen.getByText('Accepted')).toBeOnTheScreen();
});

test('says that a listed update was deleted', async () => {
  addReturnedReplacement();
  mockServer.stubRoute('get', '/officer-updates/:id', (req, res, next) => {
    mockServer.store.submissions.length = 0;
    next();
  });

  await openUpdate('admin');

  expect(await screen.findByText(/It may have been deleted/)).toBeOnTheScreen();
});

describe('deleting a returned update', () => {
  let update;

  beforeEach(async () => {
    update = addReturnedReplacement();
    await openUpdate('admin');
    await screen.findByText('History');
    await pressButton('Delete');
  });

  test('removes it from the server and the list', async () => {
    await pressButton('Delete');

    expect(await screen.findByText('No officer updates yet')).toBeOnTheScreen();
    expect(mockServer.store.submissions).toEqual([]);
  });

  test('succeeds if it was already deleted', async () => {
    mockServer.store.submissions.length = 0;

    await pressButton('Delete');

    expect(await screen.findByText('No officer updates yet')).toBeOnTheScreen();
  });

  test('fails offline with the reason', async () => {
    setConnected(false);

    await pressButton('Delete');

    expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
  });

  test('is refused after a resubmission, and the detail then shows the new status', async () => {
    update.status = 'submitted';

    await pressButton('Delete');
    await screen.findByText('This was already submitted or reviewed.');
    await pressButton('Cancel');

    expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  });
});
