// Opens the report of `month`: this device's `draft`, the server's draft `report`, or a new one.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../context/SessionContext';
import { useSubmissionNavigation } from '../../hooks/useSubmissionNavigation';
import { ROUTES } from '../../navigation/routes';
import { Button } from '../ui';

export const DueReportButton = ({ month, report, draft }) => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const canSign = usePermission('submissions.submit');
  const { openDraft, editSubmission } = useSubmissionNavigation();
  if (draft) {
    return <Button label={t('due.continue')} onPress={() => openDraft(draft)} />;
  }
  if (report) {
    return (
      <Button
        label={t(canSign ? 'due.reviewAndSign' : 'due.openDraft')}
        variant={canSign ? 'primary' : 'secondary'}
        onPress={() => editSubmission(report)}
      />
    );
  }
  return (
    <Button
      label={t('due.start')}
      onPress={() => navigation.navigate(ROUTES.pctReportForm, { month })}
    />
  );
};
