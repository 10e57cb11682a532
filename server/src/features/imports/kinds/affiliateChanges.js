import { markAffiliateUpdated } from '../../affiliates/affiliateWrites.service.js';
import { recordAuditEvent } from '../../audit/audit.service.js';

/** Sets the affiliate's `updatedAt` and appends its audit event. */
export async function recordAffiliateChange(context, { affiliateId, action, details }) {
  await markAffiliateUpdated(context, affiliateId);
  await recordAuditEvent(context, {
    entityType: 'affiliate',
    entityId: affiliateId,
    action,
    details,
  });
}
