import { isDeepStrictEqual } from 'node:util';
import { and, eq, ne } from 'drizzle-orm';
import { ApiError } from '../../../contract/errors.js';
import {
  assertPermission,
  assertRecordVisible,
  resolveAffiliateId,
} from '../../../contract/permissions.js';
import { users } from '../../db/schema/index.js';
import { assertAffiliateExists } from '../affiliates/affiliates.service.js';
import { deleteUserSessions } from '../auth/sessions.service.js';
import { deleteUserLink } from '../passwords/passwordLinks.service.js';
import { getProfile } from './profiles.service.js';
import { enqueueEmailChangeNotice, enqueueInvite } from './userMail.service.js';
import {
  assertEmailAvailable,
  insertUser,
  lockUser,
  recordUserEvent,
  runUserManagementTransaction,
} from './userRows.service.js';

/** Returns the columns for a request body, if the actor may assign its role and affiliate. */
async function resolveUserColumns(context, { fullName, email, role, affiliateId }) {
  if (role === 'admin') {
    assertPermission(context.actor, 'admins.manage');
    return { fullName, email, role, affiliateId: null };
  }
  const resolvedAffiliateId = resolveAffiliateId(context.actor, affiliateId);
  await assertAffiliateExists(context, resolvedAffiliateId);
  return { fullName, email, role, affiliateId: resolvedAffiliateId };
}

/** Throws unless the actor may deactivate `user` or give them another role. */
async function assertRoleRevocable({ db, actor }, user) {
  if (user.id === actor.id) {
    throw new ApiError('forbidden');
  }
  const isOtherActiveAdmin = and(
    eq(users.role, 'admin'),
    eq(users.active, true),
    ne(users.id, user.id),
  );
  if (user.role === 'admin' && (await db.$count(users, isOtherActiveAdmin)) === 0) {
    throw new ApiError('last_admin_required');
  }
}

/** Calls `applyChange` with the locked row of a user whom the actor manages. Returns the profile. */
function changeUser(context, userId, applyChange) {
  return runUserManagementTransaction(context, async transaction => {
    const user = await lockUser(transaction, eq(users.id, userId));
    assertRecordVisible(transaction.actor, user);
    await applyChange(transaction, user);
    return getProfile(transaction, userId);
  });
}

/** Revokes the sessions and the link, but not the password, and mails both addresses as needed. */
async function prepareEmailChange(transaction, user, newEmail) {
  await assertEmailAvailable(transaction, newEmail);
  await deleteUserSessions(transaction, user.id);
  await deleteUserLink(transaction, user.id);
  await enqueueEmailChangeNotice(transaction, user);
  if (user.active && !user.passwordHash) {
    await enqueueInvite(transaction, { ...user, email: newEmail });
  }
}

export function createUser(context, input) {
  return runUserManagementTransaction(context, async transaction => {
    const columns = await resolveUserColumns(transaction, input);
    const user = await insertUser(transaction, { ...columns, language: context.actor.language });
    await enqueueInvite(transaction, user);
    return getProfile(transaction, user.id);
  });
}

export function updateUser(context, userId, input) {
  return changeUser(context, userId, async (transaction, user) => {
    const { fullName, email, role, affiliateId } = user;
    const before = { fullName, email, role, affiliateId };
    const after = await resolveUserColumns(transaction, {
      ...input,
      affiliateId: input.affiliateId ?? affiliateId,
    });
    if (isDeepStrictEqual(after, before)) {
      return;
    }
    if (after.role !== role) {
      await assertRoleRevocable(transaction, user);
    }
    if (after.email !== email) {
      await prepareEmailChange(transaction, user, after.email);
    }
    await transaction.db.update(users).set(after).where(eq(users.id, userId));
    await recordUserEvent(transaction, userId, 'updated', { before, after });
  });
}

export function deactivateUser(context, userId) {
  return changeUser(context, userId, async (transaction, user) => {
    if (!user.active) {
      return;
    }
    await assertRoleRevocable(transaction, user);
    // The sessions stay, unusable, so that a refresh can tell the user that they are inactive.
    await transaction.db.update(users).set({ active: false }).where(eq(users.id, userId));
    await deleteUserLink(transaction, userId);
    await recordUserEvent(transaction, userId, 'deactivated');
  });
}

export function reactivateUser(context, userId) {
  return changeUser(context, userId, async (transaction, user) => {
    if (user.active) {
      return;
    }
    await transaction.db.update(users).set({ active: true }).where(eq(users.id, userId));
    await deleteUserSessions(transaction, userId);
    await recordUserEvent(transaction, userId, 'reactivated');
    if (!user.passwordHash) {
      await enqueueInvite(transaction, user);
    }
  });
}

/** A user who has set a password in the meantime gets a reset link. */
export function resendInvite(context, userId) {
  return changeUser(context, userId, async (transaction, user) => {
    // The app offers this only for an active user, so another actor has deactivated them since.
    if (!user.active) {
      throw new ApiError('version_conflict');
    }
    await enqueueInvite(transaction, user);
    await recordUserEvent(transaction, userId, 'invite_resent');
  });
}
