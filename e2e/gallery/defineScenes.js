// A scene is one state of one screen. Its `arrange(app)` continues from the previous scene of its
// flow; `app` is a SceneDriver. See ApiStubs for `pattern`.
import { expect } from '../support/fixtures.js';

const REQUEST_TIMEOUT_MS = 15_000;

export function defineScenes(screen, arrangeByState) {
  return Object.entries(arrangeByState).map(([state, arrange]) => ({ screen, state, arrange }));
}

/** The states of a first load, which `openScreen` starts. The device stays offline afterwards. */
export function defineLoadStates(pattern, openScreen) {
  return {
    async loading(app) {
      app.api.holdRequests(pattern);
      await app.device.setOffline(false);
      await openScreen(app);
      await app.waitForRole('progressbar');
    },
    async timeout(app) {
      await app.advanceClock(REQUEST_TIMEOUT_MS);
      await app.waitForText('common:errors.timeout');
    },
    async error(app) {
      app.api.failRequests(pattern);
      await app.tapButton('common:tryAgain');
    },
    async offline(app) {
      app.api.clearStubs();
      await app.device.setOffline(true);
      await app.tapButton('common:tryAgain');
    },
  };
}

export function defineRefreshStates(pattern) {
  return {
    async refreshing(app) {
      app.api.clearStubs();
      await app.refreshQueries();
      await app.waitUntilIdle();
      app.api.holdRequests(pattern);
      await app.refreshQueries();
    },
    refreshError: app => app.api.failHeldRequests(),
  };
}

export function defineListStates(pattern, openScreen) {
  return {
    ...defineLoadStates(pattern, openScreen),
    async empty(app) {
      app.api.emptyLists(pattern);
      await app.refreshQueries();
    },
    ...defineRefreshStates(pattern),
  };
}

export function defineNextPageStates(pattern) {
  return {
    async nextPage(app) {
      app.api.rewriteResponses(pattern, body => ({
        ...body,
        items: body.items.slice(0, 4),
        hasMore: true,
      }));
      app.api.holdRequests(/page=2/);
      await app.refreshQueries();
      await app.waitForRole('progressbar');
    },
    async nextPageError(app) {
      await app.api.failHeldRequests();
      await app.waitForText('common:load.nextPageFailed');
    },
  };
}

/** The states of the write that `submitForm` starts. */
export function defineSaveStates(submitForm) {
  return {
    async saving(app) {
      app.api.holdRequests(/^(POST|PUT|DELETE) /);
      await submitForm(app);
      await expect(app.page.locator('[aria-busy=true]')).toBeVisible();
    },
    async saveError(app) {
      await app.api.failHeldRequests();
      await app.waitForRole('alert');
    },
  };
}
