// A full-size button. Its label wraps, and it ignores presses while `isLoading`.
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useIsStackedLayout } from './PaneContext';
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
  const isStacked = useIsStackedLayout();
  const contentColor = variant === 'secondary' ? 'onSurface' : 'onPrimary';
  return (
    <Touchable
      feedback={variant === 'secondary' ? 'highlight' : 'dim'}
      disabled={disabled || isLoading}
      aria-label={label}
      aria-busy={isLoading}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {/* The hidden label keeps the button's size while it shows the spinner. */}
      <View style={[styles.content, isLoading && styles.hidden]}>
        {icon && !isStacked && <Icon name={icon} size={18} color={contentColor} />}
        <AppText variant="bodySemiBold" color={contentColor} align="center" style={styles.label}>
          {label}
        </AppText>
      </View>
      {isLoading && (
        <ActivityIndicator
          color={colors[contentColor]}
          aria-hidden
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
};

const useStyles = createStyleHook(colors => ({
  button: {
    justifyContent: 'center',
    minHeight: sizes.control,
    // Buttons with short labels come out equally wide in a ButtonRow.
    minWidth: 120,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.buttonOutline },
  destructive: { backgroundColor: colors.destructive },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
}));
