// A count in a pill. It renders nothing for zero.
import { useWindowDimensions, View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';

export const CountBadge = ({ count }) => {
  const styles = useStyles();
  const { formatInteger } = useFormatters();
  const { fontScale } = useWindowDimensions();
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.badge, { minWidth: spacing.xl * fontScale }]}>
      <AppText variant="label" color="link" align="center">
        {formatInteger(count)}
      </AppText>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  badge: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
