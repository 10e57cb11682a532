// Invite and reset mail. The job generates the token as it sends, so the queue never stores one.
import { formatAffiliateLabel, getTranslator } from '../../i18n.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { MAIL_JOB_SETTINGS, sendMail } from '../../mail/mail.service.js';
import { getProfile } from '../users/profiles.service.js';
import { activateLink, createPendingLink, getLinkPurpose } from './passwordLinks.service.js';

function buildInviteDetails(t, { email, role, affiliate, language }) {
  const affiliateText = affiliate
    ? `${formatAffiliateLabel(language, affiliate)} · ${affiliate.name}`
    : t('details.international');
  return [
    { label: t('details.email'), value: email },
    { label: t('details.role'), value: t(`roles.${role}`) },
    { label: t('details.organization'), value: affiliateText },
  ];
}

function buildLinkMessage(profile, purpose, url) {
  const { email, fullName, language } = profile;
  const t = getTranslator(language, 'mail');
  return {
    to: { name: fullName, address: email },
    language,
    subject: t(`${purpose}.subject`),
    paragraphs: [t('greeting', { name: fullName }), t(`${purpose}.body`)],
    details: purpose === 'invite' ? buildInviteDetails(t, profile) : undefined,
    action: { label: t(`${purpose}.action`), url },
    footnote: t(`${purpose}.footnote`),
  };
}

async function sendPasswordLink(context, { userId, linkId }) {
  const profile = await getProfile(context, userId);
  const purpose = getLinkPurpose(profile);
  const url = await activateLink(context, linkId, purpose);
  if (url) {
    await sendMail(context, buildLinkMessage(profile, purpose, url));
  }
}

export const sendPasswordLinkJob = {
  name: 'send-password-link',
  ...MAIL_JOB_SETTINGS,
  handler: sendPasswordLink,
};

/** Invalidates the user's link and mails a new one. The transaction must lock the user's row. */
export async function enqueuePasswordLink(transaction, userId) {
  const linkId = await createPendingLink(transaction, userId);
  await enqueueJob(transaction, sendPasswordLinkJob, { userId, linkId });
}
