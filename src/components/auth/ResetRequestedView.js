// Follows a password reset request. The server does not reveal whether `email` has an account.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ScrollContent, StatusHeading, StickyFooter, TextButton } from '../ui';

export const ResetRequestedView = ({ email, onEditEmail }) => {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  return (
    <>
      <ScrollContent>
        <StatusHeading
          icon="mail"
          tone="success"
          title={t('reset.sentTitle')}
          message={t('reset.sentMessage', { email })}
        />
        <AppText variant="secondary" align="center">
          {t('reset.sentHint')}
        </AppText>
        <TextButton label={t('reset.editEmail')} onPress={onEditEmail} />
      </ScrollContent>
      <StickyFooter>
        <Button label={t('reset.backToSignIn')} onPress={() => navigation.goBack()} />
      </StickyFooter>
    </>
  );
};
