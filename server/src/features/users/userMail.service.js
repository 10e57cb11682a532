// Mail that an officer or admin causes by managing an account.
import { getTranslator } from '../../i18n.js';
import { enqueueMail } from '../../mail/mail.service.js';
import { consumeRateLimit } from '../auth/rateLimits.service.js';
import { enqueuePasswordLink } from '../passwords/passwordMail.service.js';

export async function enqueueInvite(transaction, user) {
  await consumeRateLimit(transaction, 'accountMailByActor', transaction.actor.id);
  await consumeRateLimit(transaction, 'inviteByEmail', user.email);
  await enqueuePasswordLink(transaction, user.id);
}

/** The old address may be a mistyped one that a stranger reads, so the new one is left out. */
export async function enqueueEmailChangeNotice(transaction, { email, fullName, language }) {
  const { actor } = transaction;
  const t = getTranslator(language, 'mail');
  await consumeRateLimit(transaction, 'accountMailByActor', actor.id);
  await enqueueMail(transaction, {
    to: { name: fullName, address: email },
    language,
    subject: t('emailChanged.subject'),
    paragraphs: [
      t('greeting', { name: fullName }),
      t('emailChanged.body', { actorName: actor.fullName }),
      t('emailChanged.nextStep'),
    ],
  });
}
