// Names reports, updates and drafts for the user.
import { addMonths } from '../../server/contract/dates';
import { STANDARD_OFFICER_TITLES } from '../../server/contract/enums';
import { getFormatters } from '../../server/contract/formatters';
import { getCurrentDate } from './calendarDate';

export const ICON_BY_KIND = { pct_report: 'file-text', officer_update: 'award' };

/** Translates a standard title. Any other title is shown as it was typed. */
export function getOfficerTitleLabel(t, title) {
  return STANDARD_OFFICER_TITLES.includes(title) ? t(`common:officerTitles.${title}`) : title;
}

/** Names the month, with its year unless it is one of the last twelve. */
export function getReportTitle({ t, language }, month) {
  const { formatMonth, formatMonthName } = getFormatters(language);
  const isRecent = month > addMonths(getCurrentDate(), -12);
  return t('submissions:reportTitle', {
    month: isRecent ? formatMonthName(month) : formatMonth(month),
  });
}

export function getSubmissionTitle(i18n, { kind, month, changeType, title }) {
  if (kind === 'pct_report') {
    return getReportTitle(i18n, month);
  }
  if (!title.trim()) {
    return i18n.t('submissions:kind.officer_update');
  }
  return i18n.t(`submissions:updateTitle.${changeType}`, {
    title: getOfficerTitleLabel(i18n.t, title),
  });
}

export function getDraftTitle(i18n, { kind, payload }) {
  return getSubmissionTitle(i18n, { kind, ...payload });
}

/** A negative total is labeled as a credit. */
export function formatReportTotal({ t, language }, totalCents) {
  const amount = getFormatters(language).formatMoney(Math.abs(totalCents));
  return totalCents < 0 ? t('pct:creditTotal', { amount }) : amount;
}
