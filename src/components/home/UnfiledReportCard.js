// The oldest of `unfiledMonths`, with its deadline and the button that starts or continues it.
import { useTranslation } from 'react-i18next';
import { getDueDate } from '../../../server/contract/filing';
import { usePermission } from '../../context/SessionContext';
import { joinTexts } from '../../utils/joinTexts';
import { getReportTitle } from '../../utils/submissionText';
import { describeDueDate } from '../filing/filingText';
import { AppText, InlineAlert } from '../ui';
import { DeadlineLabel } from './DeadlineLabel';
import { DueReportButton } from './DueReportButton';
import { TaskCard } from './TaskCard';

export const UnfiledReportCard = ({ unfiledMonths, dueDay }) => {
  const { t, i18n } = useTranslation('home');
  const canSign = usePermission('submissions.submit');
  const [{ month, report, draft }, ...laterMonths] = unfiledMonths;
  const dueDate = getDueDate(month, dueDay);

  return (
    <TaskCard
      title={getReportTitle(i18n, month)}
      subtitle={describeDueDate(i18n, dueDate)}
      status={<DeadlineLabel dueDate={dueDate} />}
    >
      {canSign && report && (
        <InlineAlert
          tone="info"
          icon="edit-3"
          message={joinTexts(
            t('readyForSignature'),
            t('submissions:byAuthor', { name: report.authorName }),
          )}
        />
      )}
      <DueReportButton month={month} report={report} draft={draft} />
      {laterMonths.length > 0 && (
        <AppText variant="secondary" align="center">
          {t('due.laterMonths', { count: laterMonths.length })}
        </AppText>
      )}
    </TaskCard>
  );
};
