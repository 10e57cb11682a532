// A large icon, or a spinner, in a tinted circle.
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from './Icon';

// The container colors are too pale to show on the gray background.
const TINT_ALPHA_HEX = '22';

export const IconCircle = ({ icon, tone = 'neutral', isLoading = false }) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.circle, { backgroundColor: colors[tone] + TINT_ALPHA_HEX }]}>
      {isLoading ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        <Icon name={icon} size={28} color={tone} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
});
