import {
  defineListStates,
  defineLoadStates,
  defineNextPageStates,
  defineScenes,
} from '../defineScenes.js';

const REPORT_LIST_PATTERN = /GET \/pct-reports\?/;
const RATES_PATTERN = /GET \/pct-rates/;

const officerFlow = {
  name: 'reports',
  scenes: [
    ...defineScenes('Home', { content: app => app.signIn('officer') }),
    ...defineScenes('PctReports', { content: app => app.openFeature('pctReports') }),
    ...defineScenes('PctReportForm', {
      empty: app => app.tapButton('pct:newReport'),
      monthSheet: app => app.tapButtonByPrefix('pct:month'),
      async fillSheet(app) {
        await app.closeSheet();
        await app.tapButton('pct:fill.action');
      },
      async invalid(app) {
        await app.tapButton('pct:fill.roster');
        await app.fillInput('pct:adjustmentAmount', '-20');
        await app.tapButton('pct:review');
      },
      async signaturePadEmpty(app) {
        await app.fillInput('pct:adjustmentNote', 'One member billed twice');
        await app.tapButton('submissions:signature.tapToSign');
      },
      signaturePad: app => app.drawSignature(),
      content: app => app.tapButton('ui:done'),
      contentReview: app => app.tapButton('pct:review'),
    }),
    ...defineScenes('DraftStatus', {
      async submitted(app) {
        await app.tapButton('drafts:submit');
        await app.waitForText('drafts:submitted.message');
      },
    }),
    ...defineScenes('SubmissionDetail', {
      contentReport: app => app.tapButton('submissions:status.submitted'),
    }),
    ...defineScenes('Home', { filed: app => app.goHome() }),
    ...defineScenes('PctReportForm', {
      returned: app => app.tapRow(app.t('submissions:returnedTitle')),
      deleteSheet: app => app.tapButton('submissions:delete.action.pct_report'),
    }),
  ],
};

const staffFlow = {
  name: 'reports by staff',
  scenes: [
    ...defineScenes('Home', { staff: app => app.signIn('staff') }),
    ...defineScenes('PctReportForm', {
      async staffReview(app) {
        await app.tapButton('home:due.start');
        await app.tapButton('pct:fill.action');
        await app.tapButton('pct:fill.roster');
        await app.fillInput('pct:countLabel.full', '120');
        await app.tapButton('pct:review');
      },
    }),
    ...defineScenes('DraftStatus', {
      async sentToOfficers(app) {
        await app.tapButton('drafts:sendToOfficer');
        await app.waitForText('drafts:sentToOfficers.title');
      },
    }),
    ...defineScenes('Home', {
      async readyForSignature(app) {
        await app.openFeature('settings');
        await app.tapButton('settings:signOut.action');
        await app.signIn('officer');
      },
    }),
  ],
};

const stateFlow = {
  name: 'reports states',
  isStateFlow: true,
  scenes: [
    ...defineScenes('PctReports', {
      ...defineListStates(REPORT_LIST_PATTERN, async app => {
        await app.signIn('officer');
        await app.openFeature('pctReports');
      }),
      ...defineNextPageStates(REPORT_LIST_PATTERN),
      async offlineCopy(app) {
        await app.refreshQueries();
        await app.waitUntilIdle();
        await app.device.setOffline(true);
      },
    }),
  ],
};

const formStateFlow = {
  name: 'reports form states',
  isStateFlow: true,
  scenes: defineScenes(
    'PctReportForm',
    defineLoadStates(RATES_PATTERN, async app => {
      await app.signIn('officer');
      await app.openFeature('pctReports');
      await app.tapButton('pct:newReport');
    }),
  ),
};

export const PCT_REPORT_FLOWS = [officerFlow, staffFlow, stateFlow, formStateFlow];
