import { capitalizeFirstLetter } from '../../../../contract/formatters.js';
import { countMembers } from '../../../../contract/pctTotals.js';

/** @returns {import('./recordContent.js').KindContent} */
export function buildPctReportContent(report, t, { formatInteger, formatMoney, formatMonth }) {
  const { month, lines, adjustmentCents, adjustmentNote, totalCents } = report;
  const totalLabel = t(totalCents < 0 ? 'pct_report.totalCredit' : 'pct_report.total');
  const lineRows = lines.map(line => [
    t(`pct_report.categories.${line.category}`),
    formatInteger(line.memberCount),
    formatMoney(line.rateCents),
    formatMoney(line.lineTotalCents),
  ]);
  return {
    subtitle: capitalizeFirstLetter(formatMonth(month)),
    fileDate: month.slice(0, 7),
    highlight: { label: totalLabel, value: formatMoney(totalCents) },
    table: {
      header: ['category', 'memberCount', 'rate', 'amount'].map(column =>
        t(`pct_report.columns.${column}`),
      ),
      rows: [...lineRows, [t('pct_report.adjustment'), '', '', formatMoney(adjustmentCents)]],
      footer: [totalLabel, formatInteger(countMembers(lines)), '', formatMoney(totalCents)],
    },
    fields: [],
    note: adjustmentNote && { label: t('pct_report.adjustmentNote'), value: adjustmentNote },
  };
}
