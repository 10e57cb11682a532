import { and, desc, eq, isNull } from 'drizzle-orm';
import {
  assertOutgoingPosition,
  assertPositionOpen,
  createOfficerUpdateInputSchema,
  hasIncomingOfficer,
  hasOutgoingOfficer,
} from '../../../contract/officerUpdates.js';
import { inValues } from '../../db/filters.js';
import { officerPositions, officerUpdates } from '../../db/schema/index.js';
import { acquireTransactionLock } from '../../db/transactions.js';
import { markAffiliateUpdated } from '../affiliates/affiliateWrites.service.js';

function selectPosition(db, positionId) {
  return db.select().from(officerPositions).where(eq(officerPositions.id, positionId));
}

async function upsertUpdate({ db }, sharedColumns, input) {
  const { changeType, title, personName, effectiveDate, contactPhone, contactEmail, reason } =
    input;
  const row = {
    ...sharedColumns,
    changeType,
    title,
    personName,
    effectiveDate,
    contactPhone,
    contactEmail,
    reason,
    positionId: hasOutgoingOfficer(changeType) ? input.positionId : null,
  };
  if (row.positionId) {
    const [position] = await selectPosition(db, row.positionId);
    assertOutgoingPosition(position, row);
  }
  await db
    .insert(officerUpdates)
    .values(row)
    .onConflictDoUpdate({ target: officerUpdates.id, set: row });
  return row;
}

async function attachPositions({ db }, updates) {
  const positionIds = updates.map(update => update.positionId).filter(Boolean);
  const positions = await db
    .select()
    .from(officerPositions)
    .where(inValues(officerPositions.id, positionIds));
  return updates.map(update => ({
    ...update,
    position: positions.find(position => position.id === update.positionId) ?? null,
  }));
}

async function endPosition(db, { positionId, effectiveDate }) {
  const [position] = await selectPosition(db, positionId).for('no key update');
  const acceptedUpdateCount = await db.$count(
    officerUpdates,
    and(eq(officerUpdates.positionId, positionId), eq(officerUpdates.status, 'accepted')),
  );
  assertPositionOpen({ ...position, endedByUpdate: acceptedUpdateCount > 0 }, effectiveDate);
  await db
    .update(officerPositions)
    .set({ endDate: effectiveDate })
    .where(eq(officerPositions.id, positionId));
}

/** Two people can report the same appointment; the directory lists it once. */
async function startPosition(db, update) {
  await acquireTransactionLock(db, `officer-positions/${update.affiliateId}`);
  const isSameAppointment = and(
    eq(officerPositions.affiliateId, update.affiliateId),
    eq(officerPositions.title, update.title),
    eq(officerPositions.personName, update.personName),
    eq(officerPositions.startDate, update.effectiveDate),
    isNull(officerPositions.endDate),
  );
  if ((await db.$count(officerPositions, isSameAppointment)) > 0) {
    return;
  }
  await db.insert(officerPositions).values({
    affiliateId: update.affiliateId,
    title: update.title,
    personName: update.personName,
    phone: update.contactPhone,
    email: update.contactEmail,
    startDate: update.effectiveDate,
  });
}

async function applyUpdateToDirectory({ db }, update) {
  if (hasOutgoingOfficer(update.changeType)) {
    await endPosition(db, update);
  }
  if (hasIncomingOfficer(update.changeType)) {
    await startPosition(db, update);
  }
  await markAffiliateUpdated({ db }, update.affiliateId);
}

/** @type {import('../submissions/submissionWrites.service.js').SubmissionKind} */
export const officerUpdateKind = {
  name: 'officer_update',
  table: officerUpdates,
  listOrder: [desc(officerUpdates.createdAt), desc(officerUpdates.id)],
  createInputSchema: createOfficerUpdateInputSchema,
  upsertRecord: upsertUpdate,
  attachRelations: attachPositions,
  applyAcceptance: applyUpdateToDirectory,
};
