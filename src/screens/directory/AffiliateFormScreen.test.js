import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { ApiError, createFieldError } from '../../../server/contract/errors';
import { pressButton, selectOption, typeText } from '../../../test/support/interactions';
import { launchApp, mockServer, setConnected } from '../../../test/support/testApp';

beforeEach(async () => {
  await launchApp('admin');
  await pressButton('Directory');
  await screen.findByText('Local 88');
});

async function fillNewAffiliate() {
  await pressButton('Add affiliate');
  await typeText('Number', '9');
  await typeText('Name', 'Canal Tunnel Workers');
  await typeText('Office address', '1 Lock Street');
}

async function editAffiliate(label) {
  await pressButton(label);
  await pressButton('Edit affiliate');
}

function stubRejection(method, path, error) {
  mockServer.stubRoute(method, path, (req, res) => res.status(error.status).json(error));
}

/** Saves the form, and returns the request body. No later download succeeds. */
async function saveForm() {
  const sendAffiliate = jest.fn(({ body, params }, res) =>
    res.json({ ...body, id: params.id ?? randomUUID(), officers: [] }),
  );
  mockServer.stubRoute('post', '/affiliates', sendAffiliate);
  mockServer.stubRoute('put', '/affiliates/:id', sendAffiliate);
  stubRejection('get', '/affiliates', new ApiError('unavailable'));
  await pressButton('Save');
  await waitFor(() => expect(screen.queryAllByText('Save').length).toBe(0));
  const [[request]] = sendAffiliate.mock.calls;
  return request.body;
}

test('a new local owes reports from the previous month', async () => {
  await fillNewAffiliate();

  expect(await saveForm()).toEqual({
    type: 'local',
    number: '9',
    name: 'Canal Tunnel Workers',
    parentCouncilId: null,
    address: '1 Lock Street',
    phone: null,
    email: null,
    firstPctMonth: '2026-05-01',
  });
});

test('the directory lists a new affiliate without another download', async () => {
  await fillNewAffiliate();

  await saveForm();

  expect(await screen.findByRole('button', { name: 'Local 9' })).toBeOnTheScreen();
});

test('sends the chosen first month', async () => {
  await fillNewAffiliate();

  await pressButton('First month owed, May 2026');
  await pressButton('September 2026', 'radio');

  expect(await saveForm()).toMatchObject({ firstPctMonth: '2026-09-01' });
});

test('sends no first month for a local that owes no reports', async () => {
  await editAffiliate('Local 88');

  await pressButton('Owes none', 'radio');

  expect(await saveForm()).toMatchObject({ number: '88', firstPctMonth: null });
});

test('offers only councils as the parent', async () => {
  await fillNewAffiliate();

  await pressButton('Parent council, No council');

  expect(screen.getByRole('radio', { name: 'Council 3' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Local 88' })).toBeNull();
});

test('a new council has no parent and owes no reports', async () => {
  await fillNewAffiliate();
  await pressButton('Parent council, No council');
  await pressButton('Council 3', 'radio');

  await selectOption('Type', 'district_council');

  expect(await saveForm()).toMatchObject({
    type: 'district_council',
    parentCouncilId: null,
    firstPctMonth: null,
  });
});

test('an edit keeps the values that were not changed', async () => {
  const local = mockServer.store.affiliates.find(({ number }) => number === '88');
  await editAffiliate('Local 88');

  await typeText('Name', 'Riverbend Builders');

  expect(await saveForm()).toEqual({
    type: 'local',
    number: '88',
    name: 'Riverbend Builders',
    parentCouncilId: local.parentCouncilId,
    address: local.address,
    phone: local.phone,
    email: local.email,
    firstPctMonth: local.firstPctMonth,
  });
});

test('the detail shows an edit', async () => {
  await editAffiliate('Local 88');
  await typeText('Office phone (optional)', '2195550188');

  await saveForm();

  expect(await screen.findByText('(219) 555-0188')).toBeOnTheScreen();
});

test('marks the missing fields and sends nothing', async () => {
  await pressButton('Add affiliate');

  await pressButton('Save');

  expect(await screen.findAllByText('This is required.')).toHaveLength(2);
  expect(mockServer.requests).not.toContainEqual(
    expect.objectContaining({ method: 'POST', path: '/affiliates' }),
  );
});

test('shows a duplicate number on its field', async () => {
  stubRejection('post', '/affiliates', new ApiError('duplicate_affiliate'));
  await fillNewAffiliate();

  await pressButton('Save');

  expect(
    await screen.findByHintText('An affiliate with this number already exists.'),
  ).toHaveAccessibleName('Number');
});

test('explains why a council with locals cannot become a local', async () => {
  stubRejection('put', '/affiliates/:id', createFieldError('type', 'council_has_locals'));
  await editAffiliate('Council 3');
  await selectOption('Type', 'local');

  await pressButton('Save');

  expect(await screen.findByText(/^Move this council’s locals/)).toBeOnTheScreen();
});

test('keeps the input when a save fails offline', async () => {
  await fillNewAffiliate();
  setConnected(false);

  await pressButton('Save');

  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Canal Tunnel Workers');
});

test('asks before discarding the input', async () => {
  await fillNewAffiliate();

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
