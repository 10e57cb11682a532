import { getPastMonth } from '../../support/dates.js';
import { defineScenes } from '../defineScenes.js';
import { openNewUpdate } from './officerUpdates.js';

const IDLE_TIMEOUT_MS = 30 * 60_000;
const DECEMBER_INDEX = 11;

/** Moves a new report from the previous month to the one before, which is already filed. */
async function selectFiledMonth(app) {
  const monthIndex = Number(getPastMonth(2).value.slice(5, 7)) - 1;
  await app.tapButtonByPrefix('pct:month');
  if (monthIndex === DECEMBER_INDEX) {
    await app.tapButton('ui:previousYear');
  }
  await app.page.getByRole('dialog').getByRole('radio').nth(monthIndex).click();
}

/** Runs in the page. */
function failStorageWrites() {
  Storage.prototype.setItem = () => {
    throw new Error('Storage quota exceeded');
  };
}

const draftFlow = {
  name: 'drafts',
  accountName: 'officer',
  scenes: [
    ...defineScenes('Drafts', {
      async content(app) {
        await app.tapButton('home:due.start');
        await app.fillInput('pct:countLabel.full', '548');
        await app.goHome();
        await app.tapButton('drafts:pendingTitle');
      },
    }),
    ...defineScenes('PctReportForm', {
      async discardSheet(app) {
        await app.tapRow(/\d/);
        await app.tapButton('drafts:discard.action');
      },
    }),
    ...defineScenes('Drafts', { empty: app => app.tapButton('drafts:discard.confirm') }),
    ...defineScenes('DraftStatus', {
      async contentDuplicate(app) {
        await app.goHome();
        await app.tapButton('home:due.start');
        await selectFiledMonth(app);
        await app.tapButton('pct:fill.action');
        await app.tapButton('pct:fill.roster');
        await app.signForm();
        await app.tapButton('pct:review');
        await app.tapButton('drafts:submit');
        await app.waitForText('drafts:openExisting.pct_report');
      },
      async conflict(app) {
        app.api.rewriteResponses(/GET \/pct-reports\//, body => ({ ...body, status: 'draft' }));
        await app.refreshQueries();
        await app.waitForText('drafts:conflict.keepMine');
      },
      savedVersionSheet: app => app.tapButton('drafts:conflict.useSaved'),
      async sending(app) {
        app.api.holdRequests(/PUT \/officer-updates/);
        await app.closeSheet();
        await app.goHome();
        await app.tapButton('home:readyForSignature');
        await app.signForm();
        await app.tapButton('drafts:submit');
        await app.waitForText('drafts:sending.title');
      },
      async contentQueued(app) {
        await app.device.setOffline(true);
        await app.api.failHeldRequests();
        await app.waitForText('drafts:queued.offlineMessage');
      },
    }),
    ...defineScenes('Settings', {
      async signOutSheet(app) {
        await openNewUpdate(app);
        await app.selectValue('officerUpdates:title', 'President');
        await app.openFeature('settings');
        await app.tapButton('settings:signOut.action');
      },
    }),
    ...defineScenes('OfficerUpdateForm', {
      async storageError(app) {
        await app.closeSheet();
        await openNewUpdate(app);
        await app.page.evaluate(failStorageWrites);
        await app.selectValue('officerUpdates:changeType', 'add');
        await app.waitForText('drafts:saveAgain');
      },
    }),
    ...defineScenes('Home', {
      async contentRecovered(app) {
        await app.page.reload();
        await app.waitForText('home:recoveredDrafts');
      },
    }),
    ...defineScenes('SignIn', {
      async contentIdleTimeout(app) {
        await app.advanceClock(IDLE_TIMEOUT_MS);
        await app.waitForText('auth:signOutReason.idle');
      },
    }),
  ],
};

export const DRAFT_FLOWS = [draftFlow];
