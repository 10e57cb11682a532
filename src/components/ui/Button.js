// A full-size button. Its label wraps, and it ignores presses while `isLoading`.
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant` is `primary`, `secondary` or `destructive`. */
export const Button = ({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const contentColor = variant === 'secondary' ? 'onSurface' : 'onPrimary';
  return (
    <Touchable
      feedback={variant === 'secondary' ? 'highlight' : 'dim'}
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[contentColor]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={18} color={contentColor} />}
      <AppText variant="bodySemiBold" color={contentColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createStyleHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.buttonOutline },
  destructive: { backgroundColor: colors.destructive },
  label: { flexShrink: 1 },
}));
