// Decides what a signed record says. The modules in ../pdf decide how it looks.
import { getFormatters } from '../../../../contract/formatters.js';
import { formatAffiliateLabel, getTranslator } from '../../../i18n.js';
import { buildOfficerUpdateContent } from './officerUpdateContent.js';
import { buildPctReportContent } from './pctReportContent.js';

/**
 * @typedef {{ label: string, value: string }} Field
 *
 * @typedef {object} KindContent The translated text that differs between kinds of submission.
 * @property {string} subtitle
 * @property {string} fileDate The month or date in the file name.
 * @property {Field} highlight The main fact, shown beside the affiliate.
 * @property {{ header: string[], rows: string[][], footer: string[] }} [table]
 * @property {Field[]} fields
 * @property {Field | null} note
 */

const BUILD_CONTENT_BY_KIND = {
  pct_report: buildPctReportContent,
  officer_update: buildOfficerUpdateContent,
};

/** Returns a function that formats a Date as, for example, "June 10, 2026 at 12:00 PM EDT". */
function createZonedTimestampFormatter({ locale, formatTimestamp }, timeZone) {
  const zoneFormat = new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: 'short' });
  return timestamp => {
    const zonePart = zoneFormat
      .formatToParts(new Date(timestamp))
      .find(part => part.type === 'timeZoneName');
    return `${formatTimestamp(timestamp)} ${zonePart.value}`;
  };
}

/** An affiliate number is free text, so only ASCII letters and digits of `parts` are kept. */
function buildFileName(parts) {
  const words = parts
    .join(' ')
    .toLowerCase()
    .match(/[a-z\d]+/g);
  return `${words.join('-')}.pdf`;
}

/** Returns plain data, which can be posted to a worker thread. */
export function buildRecordContent(submission, language, timeZone) {
  const { id, kind, status, affiliate } = submission;
  const t = getTranslator(language, 'records');
  const formatters = getFormatters(language, timeZone);
  const formatZonedTimestamp = createZonedTimestampFormatter(formatters, timeZone);
  const affiliateLabel = formatAffiliateLabel(language, affiliate);
  const { fileDate, ...kindContent } = BUILD_CONTENT_BY_KIND[kind](submission, t, formatters);
  return {
    ...kindContent,
    locale: formatters.locale,
    fileName: buildFileName([t(`${kind}.fileName`), affiliateLabel, fileDate]),
    title: t(`${kind}.title`),
    status: { code: status, label: t(`${kind}.statuses.${status}`) },
    affiliate: { label: t('affiliate'), value: affiliateLabel, name: affiliate.name },
    signature: {
      heading: t('signature.heading'),
      path: submission.signatureSvg,
      fields: [
        {
          label: t('signature.signer'),
          value: `${submission.signerName}\n${submission.signerEmail}`,
        },
        { label: t('signature.signedAt'), value: formatZonedTimestamp(submission.signedAt) },
        { label: t('signature.submittedAt'), value: formatZonedTimestamp(submission.submittedAt) },
      ],
    },
    history: {
      heading: t('history'),
      events: submission.auditEvents.map(({ action, actorName, comment, createdAt }) => ({
        timestamp: formatZonedTimestamp(createdAt),
        summary: t(`${kind}.actions.${action}`, { name: actorName }),
        comment,
      })),
    },
    footerLines: [
      t('footer.reference', { id }),
      t('footer.generated', { timestamp: formatZonedTimestamp(new Date()), timeZone }),
    ],
    language,
  };
}
