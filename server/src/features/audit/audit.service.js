import { eq } from 'drizzle-orm';
import { auditEvents } from '../../db/schema/index.js';

/**
 * Appends an event by `context.actor`. Call it in the transaction that makes the change.
 * @param {{ entityType: string, entityId: string, action: string, comment?, details? }} event
 */
export async function recordAuditEvent({ db, actor }, event) {
  await db.insert(auditEvents).values({ ...event, actorId: actor?.id, actorName: actor?.fullName });
}

/** Returns the events of one entity, oldest first. */
export function listAuditEvents({ db }, entityId) {
  const { id, action, actorName, comment, createdAt } = auditEvents;
  return db
    .select({ id, action, actorName, comment, createdAt })
    .from(auditEvents)
    .where(eq(auditEvents.entityId, entityId))
    .orderBy(id);
}
