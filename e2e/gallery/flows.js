// A flow is a list of scenes that one launch of the app passes through. It starts on Home if it has
// an `accountName`, and otherwise on Sign in.
import { ApiStubs } from './ApiStubs.js';
import { SceneDriver } from './SceneDriver.js';
import { ACCOUNT_FLOWS } from './scenes/account.js';
import { DIRECTORY_FLOWS } from './scenes/directory.js';
import { DRAFT_FLOWS } from './scenes/drafts.js';
import { FILING_FLOWS } from './scenes/filing.js';
import { HOME_FLOWS } from './scenes/home.js';
import { LONG_TEXT_FLOWS } from './scenes/longText.js';
import { MEMBER_FLOWS } from './scenes/members.js';
import { OFFICER_UPDATE_FLOWS } from './scenes/officerUpdates.js';
import { PCT_REPORT_FLOWS } from './scenes/pctReports.js';
import { RATE_FLOWS } from './scenes/rates.js';
import { REVIEW_FLOWS } from './scenes/review.js';
import { USER_FLOWS } from './scenes/users.js';
import { createTranslator } from './translations.js';
import { test } from '../support/fixtures.js';

const TOAST_DURATION_MS = 4000;

export const FLOWS = [
  ...ACCOUNT_FLOWS,
  ...HOME_FLOWS,
  ...PCT_REPORT_FLOWS,
  ...OFFICER_UPDATE_FLOWS,
  ...DRAFT_FLOWS,
  ...MEMBER_FLOWS,
  ...DIRECTORY_FLOWS,
  ...USER_FLOWS,
  ...REVIEW_FLOWS,
  ...FILING_FLOWS,
  ...RATE_FLOWS,
  ...LONG_TEXT_FLOWS,
];

/** Takes `device` through `flow`, and calls `visitScene(scene, app)` on each scene. */
export async function runFlow({ flow, device, language, visitScene }) {
  test.slow();
  const api = new ApiStubs();
  await api.install(device.page);
  await device.page.clock.install();
  const app = new SceneDriver({ device, api, t: await createTranslator(language) });

  if (flow.accountName) {
    await app.signIn(flow.accountName);
  }
  for (const scene of flow.scenes) {
    await test.step(`${scene.screen} ${scene.state}`, async () => {
      await scene.arrange(app);
      await app.waitUntilIdle();
      await visitScene(scene, app);
      await app.advanceClock(TOAST_DURATION_MS);
    });
  }
}
