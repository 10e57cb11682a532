// The schemas of the account forms: the API's input schemas plus the checks that only a form needs.
import * as v from 'valibot';
import { changePasswordInputSchema, userInputSchema } from '../../server/contract/accounts';
import { ROLES } from '../../server/contract/enums';
import { hasPermission } from '../../server/contract/permissions';

export const changePasswordFormSchema = v.pipe(
  v.object({ ...changePasswordInputSchema.entries, confirmation: v.string() }),
  v.forward(
    v.check(values => values.confirmation === values.newPassword, 'password_mismatch'),
    ['confirmation'],
  ),
);

export function requiresAffiliate(role) {
  return role !== 'admin';
}

export const userFormSchema = v.pipe(
  userInputSchema,
  v.forward(
    v.check(
      ({ role, affiliateId }) => !requiresAffiliate(role) || Boolean(affiliateId),
      'affiliate_required',
    ),
    ['affiliateId'],
  ),
);

export function listAssignableRoles(actor) {
  return ROLES.filter(role => role !== 'admin' || hasPermission(actor, 'admins.manage'));
}
