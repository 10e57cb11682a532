// An outlined surface.
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, spacing } from '../../theme/tokens';

export const Card = ({ isPadded = false, style, ...viewProps }) => {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
};

const useStyles = createStyleHook(colors => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.section,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
}));
