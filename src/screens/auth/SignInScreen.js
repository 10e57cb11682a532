// E-mail and password sign-in.
import { StyleSheet, View } from 'react-native';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { loginInputSchema } from '../../../server/contract/accounts';
import { SignOutNotice } from '../../components/auth/SignOutNotice';
import { PasswordField, TextField } from '../../components/forms';
import {
  AppText,
  Button,
  InlineAlert,
  Logo,
  ScreenContainer,
  ScrollContent,
  TextButton,
  useIsStackedLayout,
} from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStore } from '../../hooks/useStore';
import { ROUTES } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

export const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation('auth');
  const isStacked = useIsStackedLayout();
  const { sessionService } = useServices();
  const { lastUser, signOutReason } = useStore(sessionService.store);
  const { form, submitAction } = useSchemaForm({
    schema: loginInputSchema,
    defaultValues: { email: lastUser?.email ?? '', password: '' },
    onSubmit: sessionService.signIn,
  });
  const { error, errorMessage } = submitAction;

  return (
    <ScreenContainer hasHeader={false}>
      <ScrollContent style={styles.content}>
        <View style={styles.heading}>
          <Logo size={64} />
          <AppText variant="display" role="heading" align="center" style={styles.title}>
            {t('title')}
          </AppText>
          {!isStacked && (
            <AppText color="onSurfaceVariant" align="center">
              {t('subtitle')}
            </AppText>
          )}
        </View>
        {lastUser && <SignOutNotice userId={lastUser.id} reason={error ? null : signOutReason} />}
        <FormProvider {...form}>
          <TextField
            name="email"
            type="username"
            label={t('common:email')}
            nextFieldName="password"
          />
          <PasswordField
            name="password"
            type="currentPassword"
            label={t('password')}
            returnKeyType="go"
            onSubmitEditing={submitAction.run}
          />
        </FormProvider>
        {error && (
          <InlineAlert
            tone="error"
            message={error.code === 'offline' ? t('needsConnection') : errorMessage}
          />
        )}
        <Button
          label={t('signIn')}
          isLoading={submitAction.isPending}
          onPress={submitAction.run}
          style={styles.submitButton}
        />
        <TextButton
          label={t('forgotPassword')}
          onPress={() =>
            navigation.navigate(ROUTES.forgotPassword, { email: form.getValues('email') })
          }
        />
      </ScrollContent>
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'center', maxWidth: 440, padding: spacing.xl },
  heading: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.md },
  title: { marginTop: spacing.lg },
  submitButton: { marginTop: spacing.xs },
});
