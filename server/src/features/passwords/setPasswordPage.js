// Renders the set-password page. It is one self-contained document, without scripts.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Eta } from 'eta';
import { LANGUAGES } from '../../../contract/enums.js';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../../../contract/limits.js';
import { getTranslator } from '../../i18n.js';

const templateDirectory = path.join(import.meta.dirname, 'templates');
const eta = new Eta({ views: templateDirectory, cache: true });
const stylesheet = readFileSync(path.join(templateDirectory, 'page.css'), 'utf8');
const logoBase64 = readFileSync(new URL('../../assets/logo.png', import.meta.url), 'base64');

// Replaces helmet's policy, whose upgrade-insecure-requests breaks the form over plain HTTP.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(stylesheet).digest('base64')}'`,
  'img-src data:',
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/**
 * Sends the page in the language of `user`, or in the browser's if the link names no user.
 * @param {{ state: 'form' | 'expired' | 'success', user?, token?, fieldErrors? }} page
 */
export function sendPage(req, res, { state, user, token, fieldErrors }) {
  const language = user?.language ?? (req.acceptsLanguages(LANGUAGES) || 'en');
  const html = eta.render(state, {
    t: getTranslator(language, 'passwords'),
    language,
    stylesheet,
    logoUrl: `data:image/png;base64,${logoBase64}`,
    lengthLimits: { minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH },
    user,
    token,
    fieldErrors,
  });
  res
    .status(state === 'expired' || fieldErrors ? 400 : 200)
    .set('Content-Security-Policy', CONTENT_SECURITY_POLICY)
    .type('html')
    .send(html);
}
