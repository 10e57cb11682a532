// A QueryView of the directory. Its offline state occurs only before the first download.
import { useTranslation } from 'react-i18next';
import { QueryView } from '../query/QueryView';

export const DirectoryQueryView = props => {
  const { t } = useTranslation('directory');
  const offlineText = { title: t('notDownloaded.title'), message: t('notDownloaded.message') };
  return <QueryView offlineText={offlineText} {...props} />;
};
