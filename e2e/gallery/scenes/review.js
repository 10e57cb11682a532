import {
  defineListStates,
  defineLoadStates,
  defineNextPageStates,
  defineRefreshStates,
  defineSaveStates,
  defineScenes,
} from '../defineScenes.js';

const QUEUE_PATTERN = /GET \/review-queue/;
const REPORT_PATTERN = /GET \/pct-reports\//;

export async function openOldestSubmission(app, kind) {
  await app.openFeature('reviewQueue');
  await app.tapOption(`review:filter.${kind}`);
  await app.tapRow(/ · /);
}

const adminFlow = {
  name: 'review',
  accountName: 'admin',
  scenes: [
    ...defineScenes('ReviewQueue', { content: app => app.openFeature('reviewQueue') }),
    ...defineScenes('SubmissionDetail', {
      reviewUpdate: app => openOldestSubmission(app, 'officer_update'),
      acceptSheet: app => app.tapButton('review:accept'),
      async reviewReport(app) {
        await app.closeSheet();
        await openOldestSubmission(app, 'pct_report');
      },
      returnSheet: app => app.tapButton('review:return'),
      ...defineSaveStates(async app => {
        await app.fillInput('review:commentLabel', 'Recount the retirees.');
        await app.tapButton('review:confirmReturn');
      }),
    }),
    ...defineScenes('PctReports', {
      async admin(app) {
        await app.closeSheet();
        await app.openFeature('pctReports');
      },
    }),
    ...defineScenes('OfficerUpdates', {
      adminEmpty: app => app.openFeature('officerUpdates'),
    }),
  ],
};

const stateFlow = {
  name: 'review states',
  isStateFlow: true,
  scenes: [
    ...defineScenes('ReviewQueue', {
      ...defineListStates(QUEUE_PATTERN, async app => {
        await app.signIn('admin');
        await app.openFeature('reviewQueue');
      }),
      ...defineNextPageStates(QUEUE_PATTERN),
    }),
    ...defineScenes('SubmissionDetail', {
      ...defineLoadStates(REPORT_PATTERN, app => openOldestSubmission(app, 'pct_report')),
      ...defineRefreshStates(REPORT_PATTERN),
    }),
  ],
};

export const REVIEW_FLOWS = [adminFlow, stateFlow];
