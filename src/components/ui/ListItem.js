// One row. `trailing` moves below the title when large text leaves no room beside it.
// `accessory` (a badge, check mark or icon button) always stays at the end. `leading` is
// decorative, so it gives up its room to large text.
import { useWindowDimensions, View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useIsStackedLayout } from './PaneContext';
import { Touchable } from './Touchable';

// Room for the longest word of a title, at the default text size.
const MIN_TEXTS_WIDTH = 120;

export const ListItem = ({
  isDestructive = false,
  title,
  titleColor = isDestructive ? 'error' : undefined,
  subtitle,
  subtitleColor,
  icon,
  iconColor = isDestructive ? 'error' : undefined,
  leading,
  trailing,
  accessory,
  isSelected = false,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !isDestructive,
  ...containerProps
}) => {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isStacked = useIsStackedLayout();
  const content = (
    <>
      {!isStacked && leading}
      {icon && <Icon name={icon} color={isSelected ? 'link' : iconColor} />}
      <View style={isStacked ? styles.stackedBody : styles.body}>
        <View style={!isStacked && [styles.texts, { flexBasis: MIN_TEXTS_WIDTH * fontScale }]}>
          <AppText variant="bodyMedium" color={titleColor}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="secondary" color={subtitleColor}>
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing && <View style={!isStacked && styles.trailing}>{trailing}</View>}
      </View>
      {accessory}
      {hasChevron && <Icon name="chevron-right" size={18} color="onSurfaceMuted" />}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...containerProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      onPress={onPress}
      aria-selected={isSelected || undefined}
      style={[styles.row, isSelected && styles.selected]}
      {...containerProps}
    >
      {content}
    </Touchable>
  );
};

const useStyles = createStyleHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  selected: { backgroundColor: colors.primaryContainer },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  stackedBody: { flex: 1 },
  texts: { flexGrow: 1, flexShrink: 1 },
  trailing: { alignItems: 'flex-end', maxWidth: '100%' },
}));
