// The reason that one part of a screen failed to load, with "Try again".
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../utils/errorMessages';
import { InlineAlert } from '../ui';

export const RetryAlert = ({ title, error, onRetry }) => {
  const { t } = useTranslation();
  return (
    <InlineAlert
      tone="warning"
      title={title}
      message={getErrorMessage(t, error)}
      action={{ label: t('tryAgain'), onPress: () => onRetry() }}
    />
  );
};
