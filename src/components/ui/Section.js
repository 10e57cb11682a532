// Content under a small heading. `action` ({ label, onPress }) appears beside the heading.
// `isInForm` lines the heading up with the labels of the fields around it.
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

export const Section = ({ title, action, isInForm = false, style, children, ...viewProps }) => (
  <View style={[Boolean(title) && styles.titledSection, style]} {...viewProps}>
    {Boolean(title) && (
      <View style={[styles.header, isInForm && styles.formHeader]}>
        <AppText variant="label" role="heading" style={styles.title}>
          {title}
        </AppText>
        {action && <TextButton variant="label" style={styles.action} {...action} />}
      </View>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  // The header is as tall as a touch target, so it overlaps the space above and below it.
  titledSection: { marginTop: -spacing.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  formHeader: { paddingHorizontal: 0 },
  title: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '62%' },
});
