// The bar at the top of a screen. `accessory` (search, filters) goes under the title.
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../theme/createStyleHook';
import { MAX_HEADING_FONT_SCALE, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { useIsStackedLayout } from './PaneContext';

export const ScreenHeader = ({ title, left, right, accessory }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // In a stacked layout, `right` is only an icon.
  const hasWideRight = !useIsStackedLayout() && Boolean(right);
  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {title ? (
        <View style={styles.bar}>
          <View style={styles.left}>{left}</View>
          <AppText
            variant="title"
            role="heading"
            align="center"
            maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
            style={[styles.title, hasWideRight && styles.narrowTitle]}
          >
            {title}
          </AppText>
          <View style={styles.right}>{right}</View>
        </View>
      ) : (
        <View style={styles.bar}>{left}</View>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  header: {
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.row,
    paddingHorizontal: spacing.xs,
  },
  left: { flex: 1, alignItems: 'flex-start' },
  title: { maxWidth: '70%', paddingVertical: spacing.xs },
  narrowTitle: { maxWidth: '50%' },
  right: { flex: 1, alignItems: 'flex-end' },
  accessory: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
