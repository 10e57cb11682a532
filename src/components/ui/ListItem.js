// One row. `trailing` moves below the title when large text leaves no room beside it.
// `accessory` (a badge, check mark or icon button) always stays at the end. `leading` is
// decorative, so it gives up its room to large text.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useIsStackedLayout } from './PaneContext';
import { Touchable } from './Touchable';
import { useRowStyles } from './useRowStyles';

// Room for the longest word of a title, at the default text size.
const MIN_TEXTS_WIDTH = 120;

export const ListItem = ({
  isDestructive = false,
  title,
  titleColor = isDestructive ? 'error' : undefined,
  isTitleSelectable,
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
  const rowStyles = useRowStyles();
  const { fontScale } = useWindowDimensions();
  const isStacked = useIsStackedLayout();
  const content = (
    <>
      {!isStacked && leading}
      {icon && <Icon name={icon} color={isSelected ? 'link' : iconColor} />}
      <View style={isStacked ? styles.stackedBody : styles.body}>
        <View style={!isStacked && [styles.texts, { flexBasis: MIN_TEXTS_WIDTH * fontScale }]}>
          <AppText variant="bodyMedium" color={titleColor} selectable={isTitleSelectable}>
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
      <View style={rowStyles.row} {...containerProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      onPress={onPress}
      aria-selected={isSelected || undefined}
      style={[rowStyles.row, isSelected && rowStyles.selectedRow]}
      {...containerProps}
    >
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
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
});
