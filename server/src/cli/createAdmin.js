// npm run create-admin -- --email ADDRESS --name NAME
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { emailSchema, nameSchema } from '../../contract/fields.js';
import { collectFieldErrors, FIELD_MESSAGES } from '../../contract/validation.js';
import { issueAdminLink } from '../features/users/adminSetup.service.js';
import { runWithCommandContext } from './commandContext.js';
import { CommandError, runCommand } from './runCommand.js';

const optionsSchema = v.object({ email: emailSchema, name: nameSchema });

function parseOptions() {
  const { values } = parseArgs({
    options: { email: { type: 'string' }, name: { type: 'string' } },
  });
  if (values.email === undefined || values.name === undefined) {
    throw new CommandError('Usage: npm run create-admin -- --email ADDRESS --name NAME');
  }
  const { success, output, issues } = v.safeParse(optionsSchema, values);
  if (!success) {
    const [[optionName, fieldCode]] = Object.entries(collectFieldErrors(issues));
    throw new CommandError(`Invalid --${optionName}: ${FIELD_MESSAGES[fieldCode]}`);
  }
  return output;
}

await runCommand(async () => {
  const { email, name } = parseOptions();
  const { isNewUser, url } = await runWithCommandContext(context =>
    issueAdminLink(context, { email, fullName: name }),
  );
  console.log(isNewUser ? `Created the admin ${email}.` : `The admin ${email} already exists.`);
  console.log(`Set the password with this single-use link:\n${url}`);
});
