// Shares the filing status of `month` as a CSV file.
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useShareFile } from '../../hooks/useShareFile';
import { IconButton } from '../ui';

export const ExportCsvButton = ({ month }) => {
  const { t } = useTranslation('filing');
  const { filesService } = useServices();
  const shareAction = useShareFile(signal => filesService.downloadFilingStatusCsv(month, signal));
  return (
    <IconButton
      icon="share"
      color="link"
      label={t('exportCsv')}
      isLoading={shareAction.isPending}
      onPress={shareAction.run}
    />
  );
};
