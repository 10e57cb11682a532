// The signature of a submission form. `getSummary(values)` tells the signer what is being signed.
import { useState } from 'react';
import { View } from 'react-native';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../context/SessionContext';
import { signContent, UNSIGNED_VALUES } from '../../services/signatureValues';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, spacing } from '../../theme/tokens';
import { getAffiliateLabel } from '../../utils/affiliateText';
import { FieldError, useFormField } from '../forms';
import { AppText, Section, TextButton } from '../ui';
import { SignatureCard } from './SignatureCard';
import { SignaturePad } from './SignaturePad';

export const SignatureField = ({ rules, statement, getSummary }) => {
  const styles = useStyles();
  const { t } = useTranslation('submissions');
  const { fullName, affiliate } = useProfile();
  const { getValues, setValue } = useFormContext();
  const field = useFormField('signatureSvg');
  const [isPadOpen, setIsPadOpen] = useState(false);
  const wasCleared = !field.value && getValues('signedContent') !== null;
  const openPad = () => setIsPadOpen(true);

  const applySignature = path => {
    const signature = path ? signContent(rules.buildContent(getValues()), path) : UNSIGNED_VALUES;
    setValue('signedContent', signature.signedContent);
    setValue('signedAt', signature.signedAt);
    field.onSelect(signature.signatureSvg);
    setIsPadOpen(false);
  };

  return (
    <Section
      isInForm
      ref={field.containerRef}
      collapsable={false}
      title={t('signature.title')}
      action={field.value && { label: t('signature.signAgain'), onPress: openPad }}
    >
      <View style={styles.body}>
        {field.value ? (
          <SignatureCard path={field.value} caption={statement} />
        ) : (
          <TextButton
            icon="edit-3"
            label={t('signature.tapToSign')}
            onPress={openPad}
            style={[styles.signButton, field.errorMessage && styles.invalidSignButton]}
          />
        )}
        <FieldError message={field.errorMessage} />
        {wasCleared && (
          <AppText variant="secondary" color="warning">
            {t('signature.cleared')}
          </AppText>
        )}
      </View>
      {isPadOpen && (
        <SignaturePad
          summary={getSummary(getValues())}
          signerLabel={affiliate ? `${fullName}, ${getAffiliateLabel(t, affiliate)}` : fullName}
          onDone={applySignature}
          onCancel={() => setIsPadOpen(false)}
        />
      )}
    </Section>
  );
};

const useStyles = createStyleHook(colors => ({
  body: { gap: 6 },
  signButton: {
    minHeight: 64,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  invalidSignButton: { borderColor: colors.error },
}));
