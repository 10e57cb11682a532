import { screen } from '@testing-library/react-native';
import { buildLines } from '../../../server/test/support/requestBodies';
import { pressButton, typeText } from '../../../test/support/interactions';
import { fillNewReport, signAndSubmitReport } from '../../../test/support/pctSteps';
import {
  deviceAdapters,
  launchApp,
  mockServer,
  setAppState,
  setConnected,
} from '../../../test/support/testApp';

function addMayReport(accountName) {
  return mockServer.addSubmission(accountName, 'pct_report', {
    month: '2026-05-01',
    lines: buildLines({ full: 100 }),
  });
}

async function resubmitSignedReport() {
  await pressButton('Review');
  await pressButton('Submit');
  await screen.findByRole('heading', { name: 'Submitted' });
}

describe('a new report', () => {
  beforeEach(async () => {
    await launchApp('officer');
    await fillNewReport();
  });

  test('stays queued behind a captive portal', async () => {
    mockServer.setFailure('captive_portal');

    await signAndSubmitReport();

    expect(await screen.findByText('Queued, not sent yet.')).toBeOnTheScreen();
  });

  test('is filed once when its first response is lost', async () => {
    mockServer.setFailure('lost_response');
    await signAndSubmitReport();
    await screen.findByText('Queued, not sent yet.');
    mockServer.setFailure(null);

    setAppState('active');

    await screen.findByRole('heading', { name: 'Submitted' });
    expect(mockServer.store.submissions).toHaveLength(1);
  });

  test('does not replace the list if the user goes back while it is being queued', async () => {
    const { keyValueStore } = deviceAdapters;
    let finishWrites;
    const writesFinished = new Promise(resolve => {
      finishWrites = resolve;
    });
    jest.spyOn(keyValueStore, 'setItem').mockReturnValue(writesFinished);
    await signAndSubmitReport();
    await pressButton('Back');
    await pressButton('Back');

    finishWrites();

    await screen.findByText('Submitted: May PCT report');
    expect(screen.getByRole('button', { name: 'New report' })).toBeOnTheScreen();
  });

  test('can be edited while it is queued', async () => {
    setConnected(false);
    await signAndSubmitReport();

    await pressButton('Edit');

    expect(screen.getByLabelText('Full members')).toHaveDisplayValue('120');
  });

  test('can be discarded while it is queued', async () => {
    setConnected(false);
    await signAndSubmitReport();

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(await screen.findByText('No reports yet — start one.')).toBeOnTheScreen();
  });

  test('shows the new total and needs a new signature after the rates changed', async () => {
    mockServer.store.rates.find(rate => rate.category === 'full').rateCents = 3600;
    await signAndSubmitReport();

    await pressButton('Edit and retry');

    expect(await screen.findByText(/Your signature was cleared/)).toBeOnTheScreen();
    expect(screen.getByTestId('pct-total')).toHaveTextContent('$4,320.00');
  });

  describe('for a month that was already submitted', () => {
    beforeEach(async () => {
      addMayReport('officer');
      await signAndSubmitReport();
      await screen.findByText('A report for this month already exists.');
    });

    test('opens the existing report', async () => {
      await pressButton('Open existing report');

      expect(screen.getByText('100 × $35.00')).toBeOnTheScreen();
    });

    test('can be sent for another month', async () => {
      await pressButton('Edit and retry');
      await pressButton('Month, May 2026');
      await pressButton('April 2026', 'radio');

      await signAndSubmitReport();

      await screen.findByRole('heading', { name: 'Submitted' });
      expect(mockServer.store.submissions[1]).toMatchObject({
        month: '2026-04-01',
        totalCents: 420_000,
      });
    });
  });

  describe('for a month that has a staff draft', () => {
    beforeEach(async () => {
      addMayReport('staff');
      await signAndSubmitReport();
    });

    test('replaces that draft after Keep my version', async () => {
      await pressButton('Keep my version');
      await resubmitSignedReport();

      expect(mockServer.store.submissions).toMatchObject([
        { status: 'submitted', totalCents: 420_000 },
      ]);
    });

    test('opens that draft after Use the saved version', async () => {
      await pressButton('Use the saved version');
      await pressButton('Discard mine');

      expect(screen.getByLabelText('Full members')).toHaveDisplayValue('100');
    });
  });
});

describe('an edit of a staff draft', () => {
  beforeEach(async () => {
    addMayReport('staff');
    await launchApp('officer');
    await pressButton('May PCT report');
    await typeText('Full members', '120');
  });

  test('can be kept after someone else changed the draft', async () => {
    mockServer.store.submissions[0].version += 1;
    await signAndSubmitReport();

    await pressButton('Keep my version');
    await resubmitSignedReport();

    expect(mockServer.store.submissions).toMatchObject([{ version: 3, totalCents: 420_000 }]);
  });

  test('can be sent as a new report after the draft was deleted', async () => {
    mockServer.store.submissions.pop();
    await signAndSubmitReport();

    await pressButton('Send as a new report');
    await resubmitSignedReport();

    expect(mockServer.store.submissions).toMatchObject([{ version: 1, totalCents: 420_000 }]);
  });
});
