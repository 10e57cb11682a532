// A label and its value. With `onPress`, the value is a link.
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { useIsStackedLayout } from './PaneContext';
import { Touchable } from './Touchable';

export const ValueRow = ({ label, value, isTabular, onPress }) => {
  const style = [styles.row, !useIsStackedLayout() && styles.sideBySide];
  const content = (
    <>
      <AppText color="onSurfaceVariant" style={styles.text}>
        {label}
      </AppText>
      <AppText
        variant="bodyMedium"
        color={onPress ? 'link' : 'onSurface'}
        selectable={!onPress}
        isTabular={isTabular}
        style={styles.text}
      >
        {value}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  sideBySide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  row: {
    rowGap: 2,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1, maxWidth: '100%' },
});
