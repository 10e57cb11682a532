// Follows docs/deployment.md from an empty database to the first filed report.
import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { createTemporaryDatabase, dropDatabase } from '../server/dev/databases.js';
import { loadDevEnvironment } from '../server/dev/environment.js';
import { accounts, expect, test as seededTest } from './support/fixtures.js';
import { setPassword, waitForPasswordMail } from './support/passwordLinks.js';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../server');

async function runServerScript(databaseUrl, scriptName, scriptArguments = []) {
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', scriptName, '--', ...scriptArguments],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...loadDevEnvironment(), DATABASE_URL: databaseUrl },
    },
  );
  return stdout;
}

// The server refuses to start before the migrations, so the fixture runs them.
const test = seededTest.extend({
  async databaseUrl({}, provide) {
    const databaseUrl = await createTemporaryDatabase();
    try {
      await runServerScript(databaseUrl, 'db:migrate');
      await provide(databaseUrl);
    } finally {
      await dropDatabase(databaseUrl);
    }
  },
});

test('a union goes from an empty database to its first filed report', async ({
  page,
  databaseUrl,
  apiServer,
  smtpServer,
  openDevice,
}) => {
  test.slow();
  const admin = await openDevice();
  const officer = await openDevice();

  await test.step('the operator creates the first admin', async () => {
    const { email, password } = accounts.admin;
    const text = await runServerScript(databaseUrl, 'create-admin', [
      '--email',
      email,
      '--name',
      'Alicia Romero',
    ]);
    await setPassword({ page, apiServer, text, password });
    await admin.signIn(accounts.admin);
    await expect(admin.getText('0 of 3 steps done')).toBeVisible();
  });

  await test.step('the operator imports the four example files', async () => {
    for (const kind of ['affiliates', 'officers', 'members', 'dues']) {
      await runServerScript(databaseUrl, 'db:import', [kind, `examples/${kind}.csv`]);
    }
    await admin.forceCloseAndRelaunch();
    await expect(admin.getText('1 of 3 steps done')).toBeVisible();
  });

  await test.step('the admin sets the rates from the first owed month', async () => {
    await admin.tapButton('Set rates');
    await expect(admin.getButton('First month, January 2024')).toBeVisible();
    await admin.getInput('Full').fill('35');
    await admin.getInput('Reduced-rate').fill('20,50');
    await admin.getInput('Apprentice').fill('$18');
    await admin.getInput('Retiree').fill('5.00');
    await admin.tapButton('Save');
    await expect(admin.getText('2 of 3 steps done')).toBeVisible();
  });

  await test.step('the admin invites an officer', async () => {
    await admin.tapButton('Invite an officer');
    await admin.getInput('Full name').fill('Dana Walsh');
    await admin.getInput('E-mail').fill(accounts.officer.email);
    await admin.tapButton(/^Affiliate, /);
    await admin.page.getByRole('radio', { name: 'Local 214' }).click();
    await admin.tapButton('Send invite');
    await expect(admin.getText('Nothing is waiting for review.')).toBeVisible();
  });

  await test.step('the officer follows the invite and signs in', async () => {
    const { email, password } = accounts.officer;
    const { text } = await waitForPasswordMail(smtpServer, email);
    await setPassword({ page, apiServer, text, password });
    await officer.signIn(accounts.officer);
  });

  await test.step('the officer finds an imported member', async () => {
    await officer.tapButton('Members');
    await officer.page.getByLabel('Name, member ID or last 4 of SSN').fill('hernandez');
    await officer.tapButton(/Hernández/);
    await expect(officer.getText('jhernandez@mail.example')).toBeVisible();
    await officer.tapButton('Back');
    await officer.tapButton('Back');
  });

  await test.step('the officer files the report that Home asks for', async () => {
    await officer.tapButton('Start report');
    await officer.getInput('Full members').fill('120');
    await officer.getInput('Retirees').fill('10');
    await officer.signForm();
    await officer.tapButton('Review');
    await officer.tapButton('Submit');
    await expect(officer.page.getByRole('heading', { name: 'Submitted' })).toBeVisible();
  });

  await test.step('the admin receives the report', async () => {
    await admin.forceCloseAndRelaunch();
    await admin.tapButton('Start reviewing');
    await expect(admin.getButton(/^Local 214 · /)).toContainText('$4,250.00');
  });
});
