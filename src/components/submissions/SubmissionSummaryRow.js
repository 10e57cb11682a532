// A server record in one row: its title, its total or person, and its status.
import { useTranslation } from 'react-i18next';
import { joinTexts } from '../../utils/joinTexts';
import { formatReportTotal, getSubmissionTitle, ICON_BY_KIND } from '../../utils/submissionText';
import { ListItem } from '../ui';
import { SubmissionStatusLabel } from './SubmissionStatusLabel';

export const SubmissionSummaryRow = ({ submission, onPress }) => {
  const { i18n } = useTranslation();
  const { kind, totalCents, personName, status, authorName } = submission;
  return (
    <ListItem
      icon={ICON_BY_KIND[kind]}
      title={getSubmissionTitle(i18n, submission)}
      subtitle={joinTexts(
        kind === 'pct_report' ? formatReportTotal(i18n, totalCents) : personName,
        i18n.t('submissions:byAuthor', { name: authorName }),
      )}
      trailing={<SubmissionStatusLabel status={status} />}
      hasChevron
      onPress={onPress}
    />
  );
};
