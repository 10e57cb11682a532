import { ScrollView } from 'react-native';
import { screen, waitFor } from '@testing-library/react-native';
import { buildLines } from '../../../server/test/support/requestBodies';
import {
  pressButton,
  resizeWindow,
  signForm,
  TABLET_SIZE,
  typeText,
} from '../../../test/support/interactions';
import { fillNewReport, openNewReport, signAndSubmitReport } from '../../../test/support/pctSteps';
import {
  deviceAdapters,
  launchApp,
  mockServer,
  setAppState,
  setConnected,
} from '../../../test/support/testApp';

function listStoredDrafts() {
  return [...deviceAdapters.keyValueStore.valueByKey]
    .filter(([key]) => key.includes('/drafts/'))
    .map(([, value]) => JSON.parse(value));
}

function addAprilReport() {
  return mockServer.addSubmission('officer', 'pct_report', {
    month: '2026-04-01',
    lines: buildLines({ full: 120, retiree: 10 }),
  });
}

/** Returns the types of the native views in `root` that render during `runAction`. */
async function listRenderedViewTypes(root, runAction) {
  const listViews = () => root.findAll(element => typeof element.type === 'string');
  // React gives a view a new props object whenever it renders.
  const previousProps = new Set(listViews().map(view => view.props));
  await runAction();
  return listViews()
    .filter(view => !previousProps.has(view.props))
    .map(view => view.type);
}

describe('sending', () => {
  test('submits an officer’s signed report', async () => {
    await launchApp('officer');
    await fillNewReport();

    await signAndSubmitReport();

    expect(await screen.findByRole('heading', { name: 'Submitted' })).toBeOnTheScreen();
    expect(mockServer.store.submissions).toMatchObject([
      { month: '2026-05-01', status: 'submitted', totalCents: 420_000 },
    ]);
  });

  test('sends a staff member’s report as a draft', async () => {
    await launchApp('staff');
    await fillNewReport();

    await pressButton('Review');
    await pressButton('Send to an officer');

    expect(await screen.findByText('Sent to your officers')).toBeOnTheScreen();
    expect(mockServer.store.submissions).toMatchObject([{ status: 'draft', signatureSvg: null }]);
  });

  test('needs a signature', async () => {
    await launchApp('officer');
    await fillNewReport();

    await pressButton('Review');
    await pressButton('Submit');

    expect(screen.getByText('Signature required')).toBeOnTheScreen();
  });

  test('needs an affiliate from an administrator', async () => {
    await launchApp('admin');
    await fillNewReport();

    await pressButton('Review');

    expect(screen.getByText('Choose a local or council.')).toBeOnTheScreen();
  });

  test('files for the affiliate that an administrator chose', async () => {
    await launchApp('admin');
    await fillNewReport();
    await pressButton('Affiliate, Choose…');
    await pressButton('Local 88', 'radio');

    await signAndSubmitReport();

    await screen.findByRole('heading', { name: 'Submitted' });
    expect(mockServer.store.submissions[0].affiliateId).toBe(
      mockServer.getUser('otherOfficer').affiliateId,
    );
  });
});

describe('editing', () => {
  beforeEach(async () => {
    await launchApp('officer');
    await fillNewReport();
  });

  test('clears the signature when a count changes, and says why', async () => {
    await signForm();

    await typeText('Full members', '121');

    expect(screen.getByText(/Your signature was cleared/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Tap to sign' })).toBeOnTheScreen();
  });

  test('selects Credit for a typed minus sign', async () => {
    await pressButton('Charge +', 'radio');

    await typeText('Adjustment amount', '−20,50');

    expect(screen.getByRole('radio', { name: 'Credit −' })).toBeChecked();
    expect(screen.getByTestId('pct-total')).toHaveTextContent('$4,179.50');
  });

  test('labels a negative total as a credit', async () => {
    await typeText('Adjustment amount', '5000');

    expect(screen.getByTestId('pct-total')).toHaveTextContent('$800.00 credit');
  });

  test('removes the note’s error when the adjustment is removed', async () => {
    await typeText('Adjustment amount', '20');
    await pressButton('Review');
    await screen.findByText('Add a note to explain this adjustment.');

    await typeText('Adjustment amount', '');

    expect(screen.queryByText('Add a note to explain this adjustment.')).toBeNull();
  });

  test('goes back from Review to the filled form', async () => {
    await pressButton('Review');

    await pressButton('Back');

    expect(screen.getByLabelText('Full members')).toHaveDisplayValue('120');
  });

  test('returns from Review to the form when a rate is deleted', async () => {
    await pressButton('Review');
    mockServer.store.rates = mockServer.store.rates.filter(rate => rate.category !== 'full');

    setConnected(false);
    setConnected(true);

    expect(await screen.findByText('No rate set')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'PCT report' })).toBeOnTheScreen();
  });

  test('keeps the input when the window changes size', () => {
    resizeWindow(TABLET_SIZE);

    expect(screen.getByLabelText('Full members')).toHaveDisplayValue('120');
  });
});

describe('a keystroke in a count', () => {
  const typeNextDigit = () => typeText('Full members', '1204');

  beforeEach(async () => {
    await launchApp('officer');
    await fillNewReport();
  });

  test('renders only its row, input box, input and line total among the fields', async () => {
    const scrollView = screen.UNSAFE_getAllByType(ScrollView).at(-1);

    const viewTypes = await listRenderedViewTypes(scrollView, typeNextDigit);

    expect(viewTypes).toEqual(['View', 'View', 'TextInput', 'Text']);
  });

  test('does not render the button beside the total', async () => {
    const button = screen.getByRole('button', { name: 'Review' });

    const viewTypes = await listRenderedViewTypes(button, typeNextDigit);

    expect(viewTypes).toEqual([]);
  });
});

describe('autosave', () => {
  beforeEach(async () => {
    await launchApp('officer');
    await openNewReport();
  });

  test('stores no draft for an untouched form', async () => {
    await pressButton('Back');

    expect(listStoredDrafts()).toEqual([]);
  });

  test('stores invalid input at once on leaving the screen', async () => {
    await typeText('Full members', '12x');

    await pressButton('Back');

    expect(listStoredDrafts()).toMatchObject([{ payload: { memberCounts: { full: '12x' } } }]);
  });

  test('stores the last input at once when the app leaves the foreground', async () => {
    await typeText('Full members', '120');

    setAppState('inactive');
    await new Promise(setImmediate);

    expect(listStoredDrafts()).toMatchObject([{ payload: { memberCounts: { full: '120' } } }]);
  });

  test('shows a failed write, and can repeat it', async () => {
    const setItem = jest
      .spyOn(deviceAdapters.keyValueStore, 'setItem')
      .mockRejectedValue(new Error('Disk full'));
    await typeText('Full members', '120');
    await screen.findByText('Not saved on this device');
    setItem.mockRestore();

    await pressButton('Save again');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });

  test('removes a discarded draft', async () => {
    await typeText('Full members', '120');

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(await screen.findByText('No reports yet — start one.')).toBeOnTheScreen();
    expect(listStoredDrafts()).toEqual([]);
  });
});

describe('with a report for April', () => {
  beforeEach(async () => {
    addAprilReport();
    await launchApp('officer');
    await screen.findByRole('button', { name: 'Start report' });
    await openNewReport();
  });

  test('fills the counts from it offline', async () => {
    setConnected(false);

    await pressButton('Fill from…');
    await pressButton('April PCT report');

    expect(screen.getByTestId('pct-total')).toHaveTextContent('$4,250.00');
  });

  test('fills the counts from today’s roster', async () => {
    mockServer.stubRoute('get', '/pct-roster-counts', (req, res) =>
      res.json({ items: buildLines({ apprentice: 7 }) }),
    );

    await pressButton('Fill from…');
    await pressButton('Today’s roster');

    expect(screen.getByLabelText('Apprentices')).toHaveDisplayValue('7');
  });

  test('warns on Review about 1200 typed for 120', async () => {
    await typeText('Full members', '1200');
    await typeText('Retirees', '10');

    await pressButton('Review');

    expect(screen.getByText('Full: from 120 to 1,200')).toBeOnTheScreen();
  });

  test('does not block Submit for a large change', async () => {
    await typeText('Full members', '1200');

    await pressButton('Review');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled());
  });

  test('warns that April is taken', async () => {
    await pressButton('Month, May 2026');
    await pressButton('April 2026', 'radio');

    await waitFor(() =>
      expect(screen.getByText(/already a report for April 2026/)).toBeOnTheScreen(),
    );
  });

  test('does not offer a future month', async () => {
    await pressButton('Month, May 2026');

    expect(screen.getByRole('radio', { name: 'July 2026' })).toBeDisabled();
  });
});

test('offers Try again when the rates cannot be loaded', async () => {
  mockServer.stubRoute('get', '/pct-rates', (req, res) => res.sendStatus(500));
  await launchApp('officer');

  await openNewReport();

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
