// A button that looks like a link.
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const TextButton = ({ label, icon, variant = 'bodySemiBold', style, ...touchableProps }) => (
  <Touchable feedback="dim" style={[styles.button, style]} {...touchableProps}>
    {icon && <Icon name={icon} size={16} color="link" />}
    <AppText variant={variant} color="link" style={styles.label}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
