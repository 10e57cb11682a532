// A server record in one row: its title, its total or person, and its status.
import { useTranslation } from 'react-i18next';
import { joinTexts } from '../../utils/joinTexts';
import { getSubmissionTitle, ICON_BY_KIND } from '../../utils/submissionText';
import { ListItem } from '../ui';
import { describeSubmission } from './describeSubmission';
import { SubmissionStatusLabel } from './SubmissionStatusLabel';

export const SubmissionSummaryRow = ({ submission, onPress }) => {
  const { t, i18n } = useTranslation('submissions');
  const { kind, status, authorName } = submission;
  return (
    <ListItem
      icon={ICON_BY_KIND[kind]}
      title={getSubmissionTitle(i18n, submission)}
      subtitle={joinTexts(
        describeSubmission(i18n, submission),
        t('byAuthor', { name: authorName }),
      )}
      trailing={<SubmissionStatusLabel status={status} />}
      hasChevron
      onPress={onPress}
    />
  );
};
