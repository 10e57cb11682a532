// A walk is a list of scenes that one launch of the app passes through. It starts on Home if it has
// an `accountName`, and otherwise on Sign in.
import { ApiStubs } from './ApiStubs.js';
import { SceneDriver } from './SceneDriver.js';
import { ACCOUNT_WALKS } from './scenes/account.js';
import { DIRECTORY_WALKS } from './scenes/directory.js';
import { DRAFT_WALKS } from './scenes/drafts.js';
import { FILING_WALKS } from './scenes/filing.js';
import { HOME_WALKS } from './scenes/home.js';
import { LONG_TEXT_WALKS } from './scenes/longText.js';
import { MEMBER_WALKS } from './scenes/members.js';
import { OFFICER_UPDATE_WALKS } from './scenes/officerUpdates.js';
import { PCT_REPORT_WALKS } from './scenes/pctReports.js';
import { RATE_WALKS } from './scenes/rates.js';
import { REVIEW_WALKS } from './scenes/review.js';
import { USER_WALKS } from './scenes/users.js';
import { createTranslator } from './translations.js';
import { test } from '../support/fixtures.js';

const TOAST_DURATION_MS = 4000;

export const WALKS = [
  ...ACCOUNT_WALKS,
  ...HOME_WALKS,
  ...PCT_REPORT_WALKS,
  ...OFFICER_UPDATE_WALKS,
  ...DRAFT_WALKS,
  ...MEMBER_WALKS,
  ...DIRECTORY_WALKS,
  ...USER_WALKS,
  ...REVIEW_WALKS,
  ...FILING_WALKS,
  ...RATE_WALKS,
  ...LONG_TEXT_WALKS,
];

/** Takes `device` through `walk`, and calls `visitScene(scene, app)` on each scene. */
export async function runWalk({ walk, device, language, visitScene }) {
  test.slow();
  const api = new ApiStubs();
  await api.install(device.page);
  await device.page.clock.install();
  const app = new SceneDriver({ device, api, t: await createTranslator(language) });

  if (walk.accountName) {
    await app.signIn(walk.accountName);
  }
  for (const scene of walk.scenes) {
    await test.step(`${scene.screen} ${scene.state}`, async () => {
      await scene.arrange(app);
      await app.waitUntilIdle();
      await visitScene(scene, app);
      await app.advanceClock(TOAST_DURATION_MS);
    });
  }
}
