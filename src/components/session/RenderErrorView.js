// Replaces the app after a render error.
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button, EmptyView, ScreenContainer } from '../ui';

export const RenderErrorView = ({ onRetry }) => {
  const { t } = useTranslation('auth');
  useAnnouncement(t('renderError.title'));
  return (
    <ScreenContainer hasHeader={false}>
      <EmptyView
        icon="alert-circle"
        tone="error"
        title={t('renderError.title')}
        message={t('renderError.message')}
      >
        <Button label={t('common:tryAgain')} onPress={onRetry} />
      </EmptyView>
    </ScreenContainer>
  );
};
