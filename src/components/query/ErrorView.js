// Fills a screen whose data failed to load: the reason and "Try again".
// `offlineText` ({ title, message }) replaces the general wording when there is no connection.
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button, EmptyView } from '../ui';

function describeError(t, error, offlineText) {
  switch (error.code) {
    case 'offline':
      return {
        icon: 'wifi-off',
        title: t('load.offlineTitle'),
        message: t('load.offlineMessage'),
        ...offlineText,
      };
    case 'timeout':
      return { icon: 'clock', title: t('load.timeoutTitle'), message: t('errors.timeout') };
    default:
      return {
        icon: 'alert-circle',
        tone: 'error',
        title: t('load.errorTitle'),
        message: getErrorMessage(t, error),
      };
  }
}

export const ErrorView = ({ error, offlineText, onRetry }) => {
  const { t } = useTranslation();
  const description = describeError(t, error, offlineText);
  useAnnouncement(description.title);
  return (
    <EmptyView {...description}>
      <Button label={t('tryAgain')} variant="secondary" onPress={() => onRetry()} />
    </EmptyView>
  );
};
