// Replaces the app after a render error.
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStore } from '../../hooks/useStore';
import { Button, EmptyView, ScreenContainer, TextButton } from '../ui';

export const RenderErrorView = ({ onRetry }) => {
  const { t } = useTranslation('auth');
  const { sessionService } = useServices();
  const { status } = useStore(sessionService.store);
  useAnnouncement(t('renderError.title'));

  // If offline data causes the error, every retry fails until a sign-out deletes that data.
  const signOut = async () => {
    await sessionService.signOut('requested');
    onRetry();
  };

  return (
    <ScreenContainer hasHeader={false}>
      <EmptyView
        icon="alert-circle"
        tone="error"
        title={t('renderError.title')}
        message={t('renderError.message')}
      >
        <Button label={t('common:tryAgain')} onPress={onRetry} />
        {status === 'signedIn' && (
          <TextButton label={t('settings:signOut.action')} onPress={signOut} />
        )}
      </EmptyView>
    </ScreenContainer>
  );
};
