import { describe, expect, test } from 'vitest';
import {
  assertRecordVisible,
  hasPermission,
  resolveAffiliateId,
  resolveAffiliateScope,
  ROLES_BY_PERMISSION,
} from '../../contract/permissions.js';

const PERMISSIONS = Object.keys(ROLES_BY_PERMISSION);
const STAFF_PERMISSIONS = [
  'profile.manage',
  'members.read',
  'affiliates.read',
  'rates.read',
  'submissions.read',
  'submissions.draft',
];
const OFFICER = { role: 'officer', affiliateId: 'local-214' };
const ADMIN = { role: 'admin', affiliateId: null };

function listPermissions(role) {
  return PERMISSIONS.filter(permission => hasPermission({ role }, permission));
}

describe('hasPermission', () => {
  test('lets staff read and draft', () => {
    expect(listPermissions('staff')).toEqual(STAFF_PERMISSIONS);
  });

  test('lets an officer also submit and manage users', () => {
    expect(listPermissions('officer')).toEqual([
      ...STAFF_PERMISSIONS,
      'submissions.submit',
      'users.manage',
    ]);
  });

  test('grants an admin every permission', () => {
    expect(listPermissions('admin')).toEqual(PERMISSIONS);
  });
});

describe('resolveAffiliateScope', () => {
  test.each([
    [OFFICER, undefined, 'local-214'],
    [OFFICER, 'local-214', 'local-214'],
    [ADMIN, undefined, null],
    [ADMIN, 'local-508', 'local-508'],
  ])('for %j and requestedAffiliateId=%s is %s', (user, requestedAffiliateId, expectedId) => {
    expect(resolveAffiliateScope(user, requestedAffiliateId)).toBe(expectedId);
  });

  test('throws forbidden when an officer requests another affiliate', () => {
    expect(() => resolveAffiliateScope(OFFICER, 'local-508')).toThrow(
      expect.objectContaining({ code: 'forbidden' }),
    );
  });
});

test('resolveAffiliateId requires an admin to name an affiliate', () => {
  expect(() => resolveAffiliateId(ADMIN, null)).toThrow(
    expect.objectContaining({ fieldErrors: { affiliateId: 'affiliate_required' } }),
  );
});

test.each([undefined, { affiliateId: 'local-508' }, { affiliateId: null }])(
  'assertRecordVisible throws not_found for an officer and the record %j',
  record => {
    expect(() => assertRecordVisible(OFFICER, record)).toThrow(
      expect.objectContaining({ code: 'not_found' }),
    );
  },
);
