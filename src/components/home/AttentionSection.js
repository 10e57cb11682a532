// Returned submissions, drafts that are ready for signature, and the count of pending drafts.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDrafts } from '../../hooks/useDrafts';
import { useDueReports } from '../../hooks/useDueReports';
import { useSubmissionNavigation } from '../../hooks/useSubmissionNavigation';
import { ROUTES } from '../../navigation/routes';
import { getSubmissionTitle } from '../../utils/submissionText';
import { CountBadge, ListItem, ListSection } from '../ui';

export const AttentionSection = ({ submissions }) => {
  const { t, i18n } = useTranslation('home');
  const navigation = useNavigation();
  const { editSubmission } = useSubmissionNavigation();
  const pendingCount = useDrafts().drafts.filter(draft => draft.syncState === 'editing').length;

  // DueReportCard already shows this one.
  const dueReportId = useDueReports().data?.unfiledMonths[0]?.report?.id;

  const renderSubmission = submission => {
    const isReturned = submission.status === 'returned';
    return (
      <ListItem
        key={submission.id}
        icon={isReturned ? 'corner-up-left' : 'edit-3'}
        iconColor={isReturned ? 'warning' : undefined}
        title={getSubmissionTitle(i18n, submission)}
        subtitle={t(isReturned ? 'submissions:returnedTitle' : 'readyForSignature')}
        onPress={() => editSubmission(submission)}
      />
    );
  };

  return (
    <ListSection title={t('attention')}>
      {submissions.filter(({ id }) => id !== dueReportId).map(renderSubmission)}
      {pendingCount > 0 && (
        <ListItem
          icon="file"
          title={t('drafts:pendingTitle')}
          accessory={<CountBadge count={pendingCount} />}
          onPress={() => navigation.navigate(ROUTES.drafts)}
        />
      )}
    </ListSection>
  );
};
