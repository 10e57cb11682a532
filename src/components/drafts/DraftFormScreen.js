// The screen around a submission form: the form context, the autosave status and storage errors.
// `submissionForm` is the result of useSubmissionForm.
import { StyleSheet, View } from 'react-native';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useStore } from '../../hooks/useStore';
import { sizes, spacing } from '../../theme/tokens';
import { InlineAlert, ScreenContainer } from '../ui';
import { SaveIndicator } from './SaveIndicator';

export const DraftFormScreen = ({ title, submissionForm, children }) => {
  const { t } = useTranslation('drafts');
  const { form, autosaver, submitAction } = submissionForm;
  const hasSaveFailed = useStore(autosaver.store, state => state.saveStatus === 'failed');

  return (
    <FormProvider {...form}>
      <ScreenContainer
        title={title}
        // The banner says that the work is saved.
        hasOfflineBanner={!hasSaveFailed}
        headerRight={<SaveIndicator autosaver={autosaver} />}
      >
        {(hasSaveFailed || submitAction.error) && (
          <View style={styles.alert}>
            <InlineAlert
              tone="error"
              title={t(submitAction.error ? 'notSent' : 'notSaved')}
              message={submitAction.errorMessage ?? t('common:errors.storage_failed')}
              action={hasSaveFailed && { label: t('saveAgain'), onPress: autosaver.flushSave }}
            />
          </View>
        )}
        {children}
      </ScreenContainer>
    </FormProvider>
  );
};

const styles = StyleSheet.create({
  alert: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxFormWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
