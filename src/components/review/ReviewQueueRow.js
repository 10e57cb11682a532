// A submission in the review queue: its affiliate, title, total or person, and age.
import { useTranslation } from 'react-i18next';
import { getAffiliateLabel } from '../../utils/affiliateText';
import { joinTexts } from '../../utils/joinTexts';
import { formatDaysAgo } from '../../utils/relativeTime';
import { getSubmissionTitle, ICON_BY_KIND } from '../../utils/submissionText';
import { describeSubmission } from '../submissions/describeSubmission';
import { ListItem } from '../ui';

export const ReviewQueueRow = ({ submission, ...itemProps }) => {
  const { t, i18n } = useTranslation();
  const { kind, affiliate, submittedAt } = submission;
  return (
    <ListItem
      icon={ICON_BY_KIND[kind]}
      title={joinTexts(getAffiliateLabel(t, affiliate), getSubmissionTitle(i18n, submission))}
      subtitle={joinTexts(describeSubmission(i18n, submission), formatDaysAgo(i18n, submittedAt))}
      hasChevron={false}
      {...itemProps}
    />
  );
};
