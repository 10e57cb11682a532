// A submission's signature and its history, side by side in a wide pane.
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/tokens';
import { joinTexts } from '../../utils/joinTexts';
import { SignatureCard } from '../signature/SignatureCard';
import { Section, useIsWideDetailPane } from '../ui';
import { SubmissionHistory } from './SubmissionHistory';

export const SignatureAndHistory = ({ submission }) => {
  const { t } = useTranslation('submissions');
  const { formatTimestamp } = useFormatters();
  const isWide = useIsWideDetailPane();
  const { signatureSvg, signerName, signedAt, auditEvents } = submission;
  return (
    <View style={[styles.sections, isWide && styles.sideBySide]}>
      {signatureSvg && (
        <Section title={t('signature.title')} style={isWide && styles.column}>
          <SignatureCard
            path={signatureSvg}
            caption={joinTexts(signerName, formatTimestamp(signedAt))}
          />
        </Section>
      )}
      <SubmissionHistory auditEvents={auditEvents} style={isWide && styles.column} />
    </View>
  );
};

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1 },
});
