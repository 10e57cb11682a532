import { defineLoadStates, defineRefreshStates, defineScenes } from '../defineScenes.js';

const adminFlow = {
  name: 'home of an administrator',
  scenes: defineScenes('Home', {
    contentAdmin: app => app.signIn('admin'),
    async contentSetup(app) {
      app.api.emptyLists(/GET \/(pct-rates|users|review-queue|pct-filing-status)/);
      await app.refreshQueries();
    },
    async nothingToReview(app) {
      app.api.clearStubs();
      app.api.emptyLists(/GET \/review-queue/);
      await app.refreshQueries();
    },
  }),
};

const stateFlow = {
  name: 'home states',
  isStateFlow: true,
  scenes: defineScenes('Home', {
    ...defineLoadStates(/^GET /, app => app.signIn('officer')),
    ...defineRefreshStates(/^GET /),
  }),
};

export const HOME_FLOWS = [adminFlow, stateFlow];
