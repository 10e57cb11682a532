import { getDefaultFirstPctMonth } from '../../server/contract/affiliates';

/** Returns the form values of `affiliate`, or those of a new local if it is undefined. */
export function buildAffiliateFormValues(affiliate, currentDate) {
  return {
    type: affiliate?.type ?? 'local',
    number: affiliate?.number ?? '',
    name: affiliate?.name ?? '',
    parentCouncilId: affiliate?.parentCouncilId ?? null,
    address: affiliate?.address ?? '',
    phone: affiliate?.phone ?? '',
    email: affiliate?.email ?? '',
    firstPctMonth: affiliate
      ? affiliate.firstPctMonth
      : getDefaultFirstPctMonth('local', currentDate),
  };
}
