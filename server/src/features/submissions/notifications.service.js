// Mail about a submission. Call these in the write's transaction, so that the mail commits with it.
import { and, eq, inArray, ne } from 'drizzle-orm';
import { getFormatters } from '../../../contract/formatters.js';
import { canAccessAffiliate } from '../../../contract/permissions.js';
import { users } from '../../db/schema/index.js';
import { formatAffiliateLabel, getTranslator } from '../../i18n.js';
import { enqueueMail } from '../../mail/mail.service.js';

function listActiveUsers({ db }, condition) {
  const { fullName, email, language, role, affiliateId } = users;
  return db
    .select({ fullName, email, language, role, affiliateId })
    .from(users)
    .where(and(eq(users.active, true), condition));
}

function formatSubmissionValues(language, submission) {
  const { formatDate, formatMoney, formatMonth } = getFormatters(language);
  const affiliate = formatAffiliateLabel(language, submission.affiliate);
  if (submission.kind === 'officer_update') {
    return {
      affiliate,
      personName: submission.personName,
      effectiveDate: formatDate(submission.effectiveDate),
    };
  }
  return {
    affiliate,
    month: formatMonth(submission.month),
    total: formatMoney(submission.totalCents),
  };
}

function buildMessage({ fullName, email, language }, actor, submission) {
  const t = getTranslator(language, 'notifications');
  const { kind, status, reviewComment } = submission;
  const values = { ...formatSubmissionValues(language, submission), actorName: actor.fullName };
  return {
    to: { name: fullName, address: email },
    language,
    subject: t(`${kind}.${status}.subject`, values),
    paragraphs: [t(`${kind}.${status}.summary`, values), t(`nextStep.${status}`)],
    quotation: status === 'returned' ? reviewComment : undefined,
  };
}

async function enqueueMessages(context, recipients, submission) {
  for (const recipient of recipients) {
    await enqueueMail(context, buildMessage(recipient, context.actor, submission));
  }
}

/** Asks the affiliate's officers, other than the actor, to sign a draft. */
export async function notifyDraftReady(context, submission) {
  const officers = await listActiveUsers(
    context,
    and(
      eq(users.affiliateId, submission.affiliateId),
      eq(users.role, 'officer'),
      ne(users.id, context.actor.id),
    ),
  );
  await enqueueMessages(context, officers, submission);
}

/** Reports a return or an acceptance to the author and the signer, if they can still read it. */
export async function notifyDecision(context, submission) {
  const { authorId, signerId, affiliateId } = submission;
  const authorAndSigner = await listActiveUsers(context, inArray(users.id, [authorId, signerId]));
  const recipients = authorAndSigner.filter(user => canAccessAffiliate(user, affiliateId));
  await enqueueMessages(context, recipients, submission);
}
