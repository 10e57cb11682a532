// The line between two rows.
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { spacing } from '../../theme/tokens';

export const RowDivider = () => <View style={useStyles().divider} />;

const useStyles = createStyleHook(colors => ({
  divider: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.outlineVariant },
}));
