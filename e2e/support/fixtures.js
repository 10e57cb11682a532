// Each test gets its own database, production server process and SMTP server.
import { test as baseTest, expect } from '@playwright/test';
import accounts from '../../dev/accounts.json' with { type: 'json' };
import { createTemporaryDatabase, dropDatabase } from '../../server/dev/databases.js';
import { startServerProcess } from '../../server/dev/serverProcess.js';
import { startSmtpServer } from '../../server/dev/smtpServer.js';
import { TIME_ZONE } from './dates.js';
import { Device } from './Device.js';
import { startPreviewServer } from './preview.js';

export { accounts, expect };

export const test = baseTest.extend({
  async databaseUrl({}, provide) {
    const databaseUrl = await createTemporaryDatabase(process.env.SEEDED_TEMPLATE_URL);
    await provide(databaseUrl);
    await dropDatabase(databaseUrl);
  },

  async smtpServer({}, provide) {
    const smtpServer = await startSmtpServer();
    await provide(smtpServer);
    await smtpServer.stop();
  },

  async apiServer({ databaseUrl, smtpServer }, provide) {
    const environment = { SMTP_URL: smtpServer.url, TIME_ZONE };
    const apiServer = await startServerProcess({ databaseUrl, environment });
    await provide(apiServer);
    await apiServer.stop();
  },

  /**
   * `openDevice(accountName)` launches the app on a new device, signed in if a name is given.
   * The test fails if any device logged an unexpected console error.
   */
  async openDevice({ browser, apiServer }, provide) {
    const previewServer = await startPreviewServer(apiServer.url);
    const devices = [];

    await provide(async (accountName, contextOptions) => {
      const device = new Device(await browser.newContext(contextOptions), previewServer.url);
      devices.push(device);
      await device.launchApp();
      if (accountName) {
        await device.signIn(accounts[accountName]);
      }
      return device;
    });

    for (const device of devices) {
      await device.page.unrouteAll({ behavior: 'ignoreErrors' });
      await device.context.close();
    }
    await previewServer.stop();
    expect(devices.flatMap(device => device.consoleErrors)).toEqual([]);
  },
});
