import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '../../../server/contract/errors';
import { pressButton, typeText } from '../../../test/support/interactions';
import { launchApp, mockServer, setConnected, storeSession } from '../../../test/support/testApp';

const DUPLICATE_MESSAGE = /^This category already has a rate from that month/;
const DELETE_LABEL = 'Delete rate: Full, from July 2026';

function addRate(values) {
  const rate = { id: randomUUID(), category: 'full', ...values };
  mockServer.store.rates.push(rate);
  return rate;
}

const listPostedRates = () =>
  mockServer.requests
    .filter(({ method, path }) => method === 'POST' && path === '/pct-rates')
    .map(({ body }) => body);

const getFieldError = label => screen.getByLabelText(label).props.accessibilityHint;

async function openRates() {
  await launchApp('admin');
  await pressButton('Rates');
}

async function openRateForm() {
  await openRates();
  await pressButton(/^(Set rates|Schedule new rates)$/);
}

beforeEach(() => {
  const { store } = mockServer;
  store.rates.forEach(rate => Object.assign(rate, { effectiveFrom: '2024-01-01' }));
  store.affiliates.forEach(affiliate => Object.assign(affiliate, { firstPctMonth: '2024-01-01' }));
  mockServer.stubRoute('post', '/pct-rates', (req, res) => res.status(201).json(addRate(req.body)));
  mockServer.stubRoute('delete', '/pct-rates/:id', (req, res) => {
    store.rates = store.rates.filter(rate => rate.id !== req.params.id);
    res.sendStatus(204);
  });
});

describe('list', () => {
  test('groups rates as current, upcoming and past', async () => {
    addRate({ rateCents: 3600, effectiveFrom: '2026-06-01' });
    addRate({ rateCents: 3750, effectiveFrom: '2026-07-01' });

    await openRates();

    expect(await screen.findByTestId('upcoming-rate')).toHaveTextContent(/From Jul 2026\$37\.50/);
    expect(screen.getAllByTestId('current-rate')[0]).toHaveTextContent(/Jun 2026 only\$36\.00/);
    expect(screen.getByTestId('past-rate')).toHaveTextContent(/Jan 2024 to May 2026\$35\.00/);
  });

  test('warns when the first owed month lacks a rate', async () => {
    mockServer.store.rates[0].effectiveFrom = '2024-02-01';

    await openRates();

    expect(await screen.findByText('Rates are missing for January 2024')).toBeOnTheScreen();
  });

  test('offers to set rates when there are none', async () => {
    mockServer.store.rates = [];

    await openRates();

    expect(await screen.findByText('No rates yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set rates' })).toBeOnTheScreen();
  });

  test('loads on "Try again" after a server error', async () => {
    await storeSession('admin');
    mockServer.setFailure('server_error');
    await launchApp();
    await pressButton('Rates');
    await screen.findByText('Couldn’t load this');
    mockServer.setFailure(null);

    await pressButton('Try again');

    expect(await screen.findAllByTestId('current-rate')).toHaveLength(4);
  });
});

describe('form', () => {
  test('sets four rates from the first owed month on a new installation', async () => {
    mockServer.store.rates = [];
    await openRateForm();
    await typeText('Full', '$35');
    await typeText('Reduced-rate', '20,50');
    await typeText('Apprentice', '18.1');
    await typeText('Retiree', '0');

    await pressButton('Save');

    expect(await screen.findAllByTestId('current-rate')).toHaveLength(4);
    expect(listPostedRates()).toEqual([
      { category: 'full', rateCents: 3500, effectiveFrom: '2024-01-01' },
      { category: 'reduced', rateCents: 2050, effectiveFrom: '2024-01-01' },
      { category: 'apprentice', rateCents: 1810, effectiveFrom: '2024-01-01' },
      { category: 'retiree', rateCents: 0, effectiveFrom: '2024-01-01' },
    ]);
  });

  test('schedules only the typed category, from next month', async () => {
    await openRateForm();
    await typeText('Retiree', '6');

    await pressButton('Save');

    expect(await screen.findByTestId('upcoming-rate')).toHaveTextContent(
      /RetireeFrom Jul 2026\$6\.00/,
    );
  });

  test('shows how an amount was read when the field is left', async () => {
    await openRateForm();
    await typeText('Full', '1,234');

    fireEvent(screen.getByLabelText('Full'), 'blur');

    expect(await screen.findByDisplayValue('$1,234.00')).toBeOnTheScreen();
  });

  test('asks for an amount when every field is blank', async () => {
    await openRateForm();

    await pressButton('Save');

    expect(
      await screen.findByText('Enter a new rate for at least one category.'),
    ).toBeOnTheScreen();
  });

  test('marks a duplicate on its field and saves no other rate', async () => {
    addRate({ category: 'retiree', rateCents: 550, effectiveFrom: '2026-07-01' });
    await openRateForm();
    await typeText('Full', '36');
    await typeText('Retiree', '6');

    await pressButton('Save');

    await screen.findByText(DUPLICATE_MESSAGE);
    expect(getFieldError('Retiree')).toMatch(DUPLICATE_MESSAGE);
    expect(listPostedRates()).toEqual([]);
  });

  test('marks a duplicate that only the server detects', async () => {
    mockServer.stubRoute('post', '/pct-rates', (req, res, next) =>
      next(new ApiError('duplicate_rate')),
    );
    await openRateForm();
    await typeText('Apprentice', '19');

    await pressButton('Save');

    await screen.findByText(DUPLICATE_MESSAGE);
    expect(getFieldError('Apprentice')).toMatch(DUPLICATE_MESSAGE);
  });

  test('clears the duplicate error when another month is chosen', async () => {
    addRate({ rateCents: 3700, effectiveFrom: '2026-07-01' });
    await openRateForm();
    await typeText('Full', '36');
    await pressButton('Save');
    await screen.findByText(DUPLICATE_MESSAGE);

    await pressButton(/^First month, /);
    await pressButton('August 2026', 'radio');

    expect(getFieldError('Full')).toBeUndefined();
  });

  test('stores each rate once when a save is repeated after a lost response', async () => {
    const loseFirstResponse = jest.fn((req, res, next) => next());
    loseFirstResponse.mockImplementationOnce(req => {
      addRate(req.body);
      req.socket.destroy();
    });
    mockServer.stubRoute('post', '/pct-rates', loseFirstResponse);
    await openRateForm();
    await typeText('Full', '36');
    await typeText('Retiree', '6');
    await pressButton('Save');
    await screen.findByText(/^This needs a connection/);

    await pressButton('Save');

    await waitFor(() => expect(screen.getAllByTestId('upcoming-rate')).toHaveLength(2));
    expect(listPostedRates().map(rate => rate.category)).toEqual(['full', 'retiree']);
  });

  test('says so when only the first of two rates was saved', async () => {
    mockServer.stubRoute('post', '/pct-rates', (req, res, next) =>
      req.body.category === 'retiree' ? next(new ApiError('internal_error')) : next(),
    );
    await openRateForm();
    await typeText('Full', '36');
    await typeText('Retiree', '6');

    await pressButton('Save');

    expect(await screen.findByText(/^Only some of these rates were saved/)).toBeOnTheScreen();
  });

  test('asks before discarding a typed amount', async () => {
    await openRateForm();
    await typeText('Full', '36');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  beforeEach(async () => {
    addRate({ rateCents: 36_000, effectiveFrom: '2026-07-01' });
    await openRates();
  });

  test('asks first, and names the rate that will apply', async () => {
    await pressButton(DELETE_LABEL);

    expect(screen.getByText(/^From July 2026, the earlier rate of \$35\.00/)).toBeOnTheScreen();
    expect(mockServer.store.rates).toHaveLength(5);
  });

  test('warns when a month would be left without a rate', async () => {
    await pressButton('Delete rate: Retiree, from January 2024');

    expect(screen.getByText(/won’t be able to file for January 2024/)).toBeOnTheScreen();
  });

  test('removes the rate from the server and the list', async () => {
    await pressButton(DELETE_LABEL);

    await pressButton('Delete');

    await screen.findByText('Rate deleted');
    expect(screen.queryByTestId('upcoming-rate')).not.toBeOnTheScreen();
    expect(mockServer.store.rates).toHaveLength(4);
  });

  test('succeeds if another administrator has already deleted the rate', async () => {
    await pressButton(DELETE_LABEL);
    mockServer.stubRoute('delete', '/pct-rates/:id', (req, res, next) =>
      next(new ApiError('not_found')),
    );

    await pressButton('Delete');

    expect(await screen.findByText('Rate deleted')).toBeOnTheScreen();
  });

  test('shows in the sheet that it needs a connection', async () => {
    await pressButton(DELETE_LABEL);
    setConnected(false);

    await pressButton('Delete');

    expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
  });
});
