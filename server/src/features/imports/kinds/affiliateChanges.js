import { eq } from 'drizzle-orm';
import { affiliates } from '../../../db/schema/index.js';
import { recordAuditEvent } from '../../audit/audit.service.js';

/** Sets the affiliate's `updatedAt` and appends its audit event. */
export async function recordAffiliateChange(context, { affiliateId, action, details }) {
  await context.db
    .update(affiliates)
    .set({ updatedAt: new Date() })
    .where(eq(affiliates.id, affiliateId));
  await recordAuditEvent(context, {
    entityType: 'affiliate',
    entityId: affiliateId,
    action,
    details,
  });
}
