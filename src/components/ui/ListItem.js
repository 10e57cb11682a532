// One row. `trailing` moves below the title when large text leaves no room beside it.
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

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
  isSelected = false,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !isDestructive,
  ...containerProps
}) => {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={isSelected ? 'link' : iconColor} />}
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText variant="bodyMedium" color={titleColor}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="secondary" color={subtitleColor}>
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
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
      accessibilityState={{ selected: isSelected }}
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
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: '42%' },
  trailing: { alignItems: 'flex-end', maxWidth: '100%' },
}));
