// A count in a pill. It renders nothing for zero.
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii } from '../../theme/tokens';
import { AppText } from './AppText';

export const CountBadge = ({ count }) => {
  const styles = useStyles();
  const { formatInteger } = useFormatters();
  if (!count) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <AppText variant="label" color="link" align="center">
        {formatInteger(count)}
      </AppText>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  badge: {
    minWidth: 24,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
