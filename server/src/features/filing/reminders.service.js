import { and, eq, exists, isNull, lte } from 'drizzle-orm';
import { getFormatters } from '../../../contract/formatters.js';
import { affiliates, pctReminders, pctReports, users } from '../../db/schema/index.js';
import { runInTransaction } from '../../db/transactions.js';
import { formatAffiliateLabel, getTranslator } from '../../i18n.js';
import { enqueueMail } from '../../mail/mail.service.js';
import { affiliateSummaryColumns } from '../affiliates/affiliates.service.js';
import { buildSignedReportCondition } from './filingStatus.service.js';
import { listCurrentReminders } from './reminderSchedule.js';

function selectActiveOfficers(db, affiliateId) {
  return db
    .select({ fullName: users.fullName, email: users.email, language: users.language })
    .from(users)
    .where(
      and(eq(users.affiliateId, affiliateId), eq(users.role, 'officer'), eq(users.active, true)),
    );
}

/** An affiliate with no active officer is left out, so that one added later is still reminded. */
function listAffiliatesToRemind(db, { type, month }) {
  return db
    .select(affiliateSummaryColumns)
    .from(affiliates)
    .leftJoin(pctReports, buildSignedReportCondition(month))
    .leftJoin(
      pctReminders,
      and(
        eq(pctReminders.affiliateId, affiliates.id),
        eq(pctReminders.month, month),
        eq(pctReminders.type, type),
      ),
    )
    .where(
      and(
        lte(affiliates.firstPctMonth, month),
        isNull(pctReports.id),
        isNull(pctReminders.type),
        exists(selectActiveOfficers(db, affiliates.id)),
      ),
    );
}

function buildReminderMail({ type, month, dueDate }, affiliate, { fullName, email, language }) {
  const t = getTranslator(language, 'filing');
  const { formatMonth, formatDate } = getFormatters(language);
  const values = {
    affiliate: formatAffiliateLabel(language, affiliate),
    month: formatMonth(month),
    dueDate: formatDate(dueDate),
  };
  return {
    to: { name: fullName, address: email },
    language,
    subject: t(`reminders.${type}.subject`, values),
    paragraphs: [
      t('mail:greeting', { name: fullName }),
      t(`reminders.${type}.body`, values),
      t('reminders.instructions'),
    ],
  };
}

function remindAffiliate(context, reminder, affiliate) {
  return runInTransaction(context, async transaction => {
    // Of two concurrent runs, only one inserts the row; the other waits for it and inserts none.
    const { rowCount } = await transaction.db
      .insert(pctReminders)
      .values({ affiliateId: affiliate.id, month: reminder.month, type: reminder.type })
      .onConflictDoNothing();
    if (rowCount === 0) {
      return;
    }
    for (const officer of await selectActiveOfficers(transaction.db, affiliate.id)) {
      await enqueueMail(transaction, buildReminderMail(reminder, affiliate, officer));
    }
  });
}

/** Queues the reminders of `context.currentDate` that no earlier run has queued. */
export async function enqueueReminders(context) {
  for (const reminder of listCurrentReminders(context.currentDate, context.config.pctDueDay)) {
    for (const affiliate of await listAffiliatesToRemind(context.db, reminder)) {
      await remindAffiliate(context, reminder, affiliate);
    }
  }
}
