import { ROLES } from './enums.js';
import { ApiError, createFieldError } from './errors.js';

export const ROLES_BY_PERMISSION = {
  'profile.manage': ROLES,
  'members.read': ROLES,
  'affiliates.read': ROLES,
  'rates.read': ROLES,
  'submissions.read': ROLES,
  'submissions.draft': ROLES,
  'submissions.submit': ['officer', 'admin'],
  'users.manage': ['officer', 'admin'],
  'admins.manage': ['admin'],
  'affiliates.manage': ['admin'],
  'rates.manage': ['admin'],
  'submissions.review': ['admin'],
  'filingStatus.read': ['admin'],
  'allAffiliates.access': ['admin'],
};

export function hasPermission(user, permission) {
  return ROLES_BY_PERMISSION[permission].includes(user.role);
}

export function assertPermission(user, permission) {
  if (!hasPermission(user, permission)) {
    throw new ApiError('forbidden');
  }
}

export function canAccessAffiliate(user, affiliateId) {
  return hasPermission(user, 'allAffiliates.access') || user.affiliateId === affiliateId;
}

/** Throws `not_found` if `record` is missing or belongs to an affiliate that `user` cannot see. */
export function assertRecordVisible(user, record) {
  if (!record || !canAccessAffiliate(user, record.affiliateId)) {
    throw new ApiError('not_found');
  }
}

/**
 * Returns the affiliate id that limits a request by `user`, or null for every affiliate.
 * Throws `forbidden` if `requestedAffiliateId` is outside the user's scope.
 */
export function resolveAffiliateScope(user, requestedAffiliateId) {
  if (requestedAffiliateId && !canAccessAffiliate(user, requestedAffiliateId)) {
    throw new ApiError('forbidden');
  }
  return requestedAffiliateId ?? user.affiliateId;
}

/** Like `resolveAffiliateScope`, for a request that concerns exactly one affiliate. */
export function resolveAffiliateId(user, requestedAffiliateId) {
  const affiliateId = resolveAffiliateScope(user, requestedAffiliateId);
  if (!affiliateId) {
    throw createFieldError('affiliateId', 'affiliate_required');
  }
  return affiliateId;
}
