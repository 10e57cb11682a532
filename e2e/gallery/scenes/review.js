import {
  defineListStates,
  defineLoadStates,
  defineNextPageStates,
  defineRefreshStates,
  defineSaveStates,
  defineScenes,
} from '../defineScenes.js';

const QUEUE = /GET \/review-queue/;
const REPORT = /GET \/pct-reports\//;

export async function openOldestSubmission(app, kind) {
  await app.openFeature('reviewQueue');
  await app.tapOption(`review:filter.${kind}`);
  await app.tapRow(/ · /);
}

const adminWalk = {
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

const stateWalk = {
  name: 'review states',
  isStateWalk: true,
  scenes: [
    ...defineScenes('ReviewQueue', {
      ...defineListStates(QUEUE, async app => {
        await app.signIn('admin');
        await app.openFeature('reviewQueue');
      }),
      ...defineNextPageStates(QUEUE),
    }),
    ...defineScenes('SubmissionDetail', {
      ...defineLoadStates(REPORT, app => openOldestSubmission(app, 'pct_report')),
      ...defineRefreshStates(REPORT),
    }),
  ],
};

export const REVIEW_WALKS = [adminWalk, stateWalk];
