// Shares the signed PDF of a submitted or accepted report or update.
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useShareFile } from '../../hooks/useShareFile';
import { Button } from '../ui';

export const SharePdfButton = ({ submission }) => {
  const { t } = useTranslation('submissions');
  const { filesService } = useServices();
  const shareAction = useShareFile(signal =>
    filesService.downloadSubmissionPdf(submission, signal),
  );
  return (
    <Button
      label={t('sharePdf')}
      icon="share"
      variant="secondary"
      isLoading={shareAction.isPending}
      onPress={shareAction.run}
    />
  );
};
