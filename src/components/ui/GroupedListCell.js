// One row of a GroupedList, with its share of the group's card and the group's heading.
import { useContext } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { PaneContext } from './PaneContext';
import { RowDivider } from './RowDivider';

export const GroupedListCell = ({ groupTitle, isFirst, isLast, children }) => {
  const styles = useStyles();
  const isInListPane = useContext(PaneContext) === 'list';
  const cardStyle = [styles.card, isFirst && styles.cardTop, isLast && styles.cardBottom];
  return (
    <View style={isFirst && !isInListPane && styles.groupStart}>
      {isFirst && Boolean(groupTitle) && (
        <AppText
          variant="label"
          role="heading"
          style={isInListPane ? styles.paneTitle : styles.title}
        >
          {groupTitle}
        </AppText>
      )}
      <View style={!isInListPane && cardStyle}>
        {!isFirst && <RowDivider />}
        {children}
      </View>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  groupStart: { paddingTop: spacing.lg },
  title: { marginHorizontal: spacing.lg + spacing.xs, marginBottom: spacing.sm },
  paneTitle: { margin: spacing.lg, marginBottom: spacing.xs },
  card: {
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  cardTop: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.section,
    borderTopRightRadius: radii.section,
  },
  cardBottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.section,
    borderBottomRightRadius: radii.section,
  },
}));
