// Draws the messages of showToast. Render it once, above the navigator.
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

const FOOTER_CLEARANCE = 88;

export const ToastHost = () => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxWidth = Math.min(sizes.maxFormWidth, useWindowDimensions().width - 2 * spacing.lg);

  const renderToast = ({ type, text1, isVisible }) =>
    isVisible && (
      <View style={[styles.toast, { maxWidth }]}>
        <Icon
          name={type === 'error' ? 'alert-circle' : 'check-circle'}
          size={18}
          color="inverseOnSurface"
        />
        <AppText variant="secondaryMedium" color="inverseOnSurface" style={styles.text}>
          {text1}
        </AppText>
      </View>
    );

  return (
    <Toast
      position="bottom"
      bottomOffset={insets.bottom + FOOTER_CLEARANCE}
      config={{ success: renderToast, error: renderToast }}
    />
  );
};

const useStyles = createStyleHook(colors => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.inverseSurface,
    boxShadow: '0 4px 12px rgba(16, 24, 40, 0.25)',
  },
  text: { flexShrink: 1 },
}));
