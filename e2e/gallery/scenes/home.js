import { defineLoadStates, defineRefreshStates, defineScenes } from '../defineScenes.js';

const adminWalk = {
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

const stateWalk = {
  name: 'home states',
  isStateWalk: true,
  scenes: defineScenes('Home', {
    ...defineLoadStates(/^GET /, app => app.signIn('officer')),
    ...defineRefreshStates(/^GET /),
  }),
};

export const HOME_WALKS = [adminWalk, stateWalk];
