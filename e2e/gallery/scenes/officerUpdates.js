import {
  defineListStates,
  defineLoadStates,
  defineNextPageStates,
  defineScenes,
} from '../defineScenes.js';

const UPDATE_LIST_PATTERN = /GET \/officer-updates\?/;
const DIRECTORY_PATTERN = /GET \/affiliates/;

export async function openNewUpdate(app) {
  await app.openFeature('officerUpdates');
  await app.tapButton('officerUpdates:newUpdate');
}

const officerFlow = {
  name: 'officer updates',
  accountName: 'officer',
  scenes: [
    ...defineScenes('OfficerUpdates', {
      async content(app) {
        await app.openFeature('officerUpdates');
        await app.tapOption('officerUpdates:filter.all');
      },
    }),
    ...defineScenes('SubmissionDetail', {
      contentUpdate: app => app.tapButton('submissions:status.accepted'),
    }),
    ...defineScenes('OfficerUpdateForm', {
      empty: openNewUpdate,
      invalid: app => app.tapButton('drafts:submit'),
      async contentReturned(app) {
        await app.goHome();
        await app.tapButton('submissions:returnedTitle');
      },
      dateSheet: app => app.tapButtonByPrefix('officerUpdates:effectiveDate'),
    }),
  ],
};

const stateFlow = {
  name: 'officer updates states',
  isStateFlow: true,
  scenes: [
    ...defineScenes('OfficerUpdateForm', {
      ...defineLoadStates(DIRECTORY_PATTERN),
      // Only one field waits for the directory, so the form has no skeleton.
      async loading(app) {
        app.api.holdRequests(DIRECTORY_PATTERN);
        await app.signIn('officer');
        await openNewUpdate(app);
        await app.waitForText('officerUpdates:outgoing.loading');
      },
    }),
    ...defineScenes('OfficerUpdates', {
      ...defineListStates(UPDATE_LIST_PATTERN, async app => {
        await app.goBack();
        await app.tapOption('officerUpdates:filter.all');
      }),
      ...defineNextPageStates(UPDATE_LIST_PATTERN),
    }),
  ],
};

export const OFFICER_UPDATE_FLOWS = [officerFlow, stateFlow];
