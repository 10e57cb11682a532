// One affiliate's report for a month, or how long it has been missing.
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { getAffiliateLabel } from '../../utils/affiliateText';
import { joinTexts } from '../../utils/joinTexts';
import { formatReportTotal } from '../../utils/submissionText';
import { SubmissionStatusLabel } from '../submissions/SubmissionStatusLabel';
import { ListItem, StatusLabel } from '../ui';

/** @param {{ item: import('../../services/apiTypes').FilingStatusItem }} props */
export const FilingRow = ({ item, ...listItemProps }) => {
  const { t, i18n } = useTranslation('filing');
  const { formatShortMonth } = useFormatters();
  const { affiliate, status, totalCents, daysLate, lastFiledMonth } = item;
  const lateText = daysLate > 0 && t('common:daysLate', { count: daysLate });
  const rowProps = { title: getAffiliateLabel(t, affiliate), hasChevron: true, ...listItemProps };

  if (status === 'missing') {
    return (
      <ListItem
        {...rowProps}
        subtitle={
          lastFiledMonth
            ? t('lastFiled', { month: formatShortMonth(lastFiledMonth) })
            : t('neverFiled')
        }
        trailing={<StatusLabel tone="error" label={lateText || t('missing')} />}
      />
    );
  }
  return (
    <ListItem
      {...rowProps}
      subtitle={joinTexts(formatReportTotal(i18n, totalCents), lateText)}
      trailing={<SubmissionStatusLabel status={status} />}
    />
  );
};
