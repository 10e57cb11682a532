import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { expect, test, vi } from 'vitest';
import { loadDevEnvironment } from '../../dev/environment.js';
import { passwordTokens } from '../../src/db/schema/index.js';
import { logIn, NEW_PASSWORD, PASSWORD, setPassword } from '../support/accountRequests.js';
import { createUser } from '../support/factories.js';
import { getLinkToken } from '../support/mailDelivery.js';
import { testServer } from '../support/testServer.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../src/cli/createAdmin.js', import.meta.url));
const EMAIL = 'alicia@union.example';
const VALID_ARGUMENTS = ['--email', EMAIL, '--name', 'Alicia Romero'];

function runCreateAdmin(commandArguments) {
  // The command dates its link by the real clock, so the test server must read the same one.
  vi.useRealTimers();
  const env = { ...loadDevEnvironment(), DATABASE_URL: testServer.config.databaseUrl };
  return new Promise(resolve => {
    execFile(
      process.execPath,
      [SCRIPT_PATH, ...commandArguments],
      { env },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

test('creates an admin who signs in after using the printed link', async () => {
  const { stdout } = await runCreateAdmin(VALID_ARGUMENTS);
  await setPassword(getLinkToken({ text: stdout }), NEW_PASSWORD);

  const response = await logIn(EMAIL, NEW_PASSWORD);

  expect(response.body.profile).toMatchObject({ role: 'admin', fullName: 'Alicia Romero' });
});

test('prints a link that replaces the password of an existing admin', async () => {
  const admin = await createUser({ role: 'admin', email: EMAIL, password: PASSWORD });

  const { stdout } = await runCreateAdmin(VALID_ARGUMENTS);

  await setPassword(getLinkToken({ text: stdout }), NEW_PASSWORD);
  expect((await logIn(EMAIL, NEW_PASSWORD)).body.profile.id).toBe(admin.id);
});

test.each([
  ['an account with role=officer', { role: 'officer' }],
  ['a deactivated account', { role: 'admin', active: false }],
])('issues no link for an address that has %s', async (reason, overrides) => {
  await createUser({ email: EMAIL, ...overrides });

  const result = await runCreateAdmin(VALID_ARGUMENTS);

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: `--email ${EMAIL} has ${reason}: use another address\n`,
  });
  expect(await testServer.db.$count(passwordTokens)).toBe(0);
});

test.each([
  [['--email', EMAIL], 'Usage: npm run create-admin -- --email ADDRESS --name NAME'],
  [['--email', 'alicia', '--name', 'Alicia'], 'Invalid --email: Enter a valid e-mail address.'],
  [['--email', EMAIL, '--name', 'A'], 'Invalid --name: Use 2 to 100 characters.'],
  [['--role', 'admin'], "Unknown option '--role'"],
])('rejects the arguments %j with one line', async (commandArguments, expectedLine) => {
  const result = await runCreateAdmin(commandArguments);

  expect(result).toEqual({ exitCode: 1, stdout: '', stderr: `${expectedLine}\n` });
});
