// Reads of the store that several routes share.
import { lightFormat } from 'date-fns/lightFormat';
import { ApiError } from '../../server/contract/errors.js';
import { PAGE_SIZE } from '../../server/contract/limits.js';
import { assertRecordVisible, resolveAffiliateScope } from '../../server/contract/permissions.js';

export const PCT_DUE_DAY = 20;

export function getCurrentDate() {
  return lightFormat(new Date(), 'yyyy-MM-dd');
}

export function findRecord(records, id) {
  return records.find(record => record.id === id) ?? null;
}

export function getRecord(records, id) {
  const record = findRecord(records, id);
  if (!record) {
    throw new ApiError('not_found');
  }
  return record;
}

export function getVisibleRecord(actor, records, id) {
  const record = findRecord(records, id);
  assertRecordVisible(actor, record);
  return record;
}

/** Returns the records that have every value in `filters`. A null or undefined value is ignored. */
export function filterRecords(records, filters) {
  return records.filter(record =>
    Object.entries(filters).every(
      ([key, value]) => value === null || value === undefined || record[key] === value,
    ),
  );
}

export function filterVisibleRecords(actor, records, filters) {
  const affiliateId = resolveAffiliateScope(actor, filters.affiliateId);
  return filterRecords(records, { ...filters, affiliateId });
}

export function getPage(items, page) {
  const endIndex = page * PAGE_SIZE;
  return {
    items: items.slice(endIndex - PAGE_SIZE, endIndex),
    page,
    hasMore: items.length > endIndex,
  };
}

export function getAffiliateSummary(store, affiliateId) {
  const { id, number, name, type } = getRecord(store.affiliates, affiliateId);
  return { id, number, name, type };
}

export function toProfile(store, { password, ...user }) {
  const activeStatus = password ? 'active' : 'invited';
  return {
    ...user,
    affiliate: user.affiliateId && getAffiliateSummary(store, user.affiliateId),
    status: user.active ? activeStatus : 'inactive',
  };
}
