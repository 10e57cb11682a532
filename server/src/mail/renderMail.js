import { readFileSync } from 'node:fs';
import { Eta } from 'eta';
import { getTranslator } from '../i18n.js';

const LOGO_CONTENT_ID = 'logo@tradehall';

const eta = new Eta({ views: import.meta.dirname, cache: true });
const logoPng = readFileSync(new URL('../assets/logo.png', import.meta.url));

function renderText(t, { paragraphs, quotation, details, action, footnote }) {
  const blocks = [
    ...paragraphs,
    quotation?.replace(/^/gm, '> '),
    details?.map(detail => t('detailLine', detail)).join('\n'),
    action && `${action.label}\n${action.url}`,
    footnote,
    t('footer'),
  ];
  return blocks.filter(Boolean).join('\n\n');
}

/**
 * Returns the `text`, `html` and `attachments` options of nodemailer.
 * @param {import('./mail.service.js').MailMessage} message
 */
export function renderMail(message) {
  const t = getTranslator(message.language, 'mail');
  return {
    text: renderText(t, message),
    html: eta.render('message', { ...message, t, logoUrl: `cid:${LOGO_CONTENT_ID}` }),
    attachments: [{ filename: 'tradehall.png', content: logoPng, cid: LOGO_CONTENT_ID }],
  };
}
