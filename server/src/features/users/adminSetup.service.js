import { eq } from 'drizzle-orm';
import { CommandError } from '../../cli/runCommand.js';
import { users } from '../../db/schema/index.js';
import {
  activateLink,
  createPendingLink,
  getLinkPurpose,
} from '../passwords/passwordLinks.service.js';
import { getProfile } from './profiles.service.js';
import {
  insertUser,
  lockUser,
  recordUserEvent,
  runUserManagementTransaction,
} from './userRows.service.js';

/** Creates the admin `email` if it has no account, and returns a new set-password link for it. */
export function issueAdminLink(context, { email, fullName }) {
  return runUserManagementTransaction(context, async transaction => {
    const existingUser = await lockUser(transaction, eq(users.email, email));
    const user =
      existingUser ?? (await insertUser(transaction, { email, fullName, role: 'admin' }));
    if (user.role !== 'admin') {
      throw new CommandError(
        `--email ${email} has an account with role=${user.role}: use another address`,
      );
    }
    if (!user.active) {
      throw new CommandError(`--email ${email} has a deactivated account: use another address`);
    }
    const purpose = getLinkPurpose(await getProfile(transaction, user.id));
    const linkId = await createPendingLink(transaction, user.id);
    await recordUserEvent(transaction, user.id, 'link_issued');
    return { isNewUser: !existingUser, url: await activateLink(transaction, linkId, purpose) };
  });
}
