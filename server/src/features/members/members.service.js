import { desc, eq } from 'drizzle-orm';
import { assertRecordVisible } from '../../../contract/permissions.js';
import { affiliates, duesPayments, members } from '../../db/schema/index.js';
import { affiliateSummaryColumns } from '../affiliates/affiliates.service.js';

function listDuesPayments({ db }, memberId) {
  return db
    .select()
    .from(duesPayments)
    .where(eq(duesPayments.memberId, memberId))
    .orderBy(desc(duesPayments.month));
}

export async function getMember(context, memberId) {
  // Columns are selected by name, so that ssnLast4 and the search keys never leave the database.
  const [member] = await context.db
    .select({
      id: members.id,
      memberNumber: members.memberNumber,
      firstName: members.firstName,
      lastName: members.lastName,
      status: members.status,
      paidThrough: members.paidThrough,
      affiliateId: members.affiliateId,
      classification: members.classification,
      pctCategory: members.pctCategory,
      initiationDate: members.initiationDate,
      phone: members.phone,
      email: members.email,
      affiliate: affiliateSummaryColumns,
    })
    .from(members)
    .innerJoin(affiliates, eq(affiliates.id, members.affiliateId))
    .where(eq(members.id, memberId));
  assertRecordVisible(context.actor, member);
  return { ...member, duesPayments: await listDuesPayments(context, memberId) };
}
