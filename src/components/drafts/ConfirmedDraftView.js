// The status screen after the server has confirmed the draft as `submission`.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getDetailParams } from '../../hooks/useSubmissionNavigation';
import { ROUTES } from '../../navigation/routes';
import { SubmissionSummaryRow } from '../submissions/SubmissionSummaryRow';
import { ListSection, ScrollContent, StatusHeading } from '../ui';
import { DoneFooter } from './DoneFooter';

export const ConfirmedDraftView = ({ submission }) => {
  const { t } = useTranslation('drafts');
  const navigation = useNavigation();
  const outcome = submission.status === 'draft' ? 'sentToOfficers' : 'submitted';
  return (
    <>
      <ScrollContent>
        <StatusHeading
          icon="check"
          tone="success"
          title={t(`${outcome}.title`)}
          message={t(`${outcome}.message`)}
        />
        <ListSection>
          <SubmissionSummaryRow
            submission={submission}
            onPress={() => navigation.replace(ROUTES.submissionDetail, getDetailParams(submission))}
          />
        </ListSection>
      </ScrollContent>
      <DoneFooter />
    </>
  );
};
