// A virtualized list that looks like ListSections. Adjacent items with the same
// `getGroupTitle(item)` share a card.
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme/tokens';
import { GroupedListCell } from './GroupedListCell';

const INITIAL_ROW_COUNT = 14;
// In screen heights. FlatList's default of 21 keeps about 280 rows mounted.
const WINDOW_SIZE = 5;

export const GroupedList = ({
  items,
  renderItem,
  getGroupTitle,
  header,
  footer,
  onRefresh,
  ...listProps
}) => {
  const insets = useSafeAreaInsets();

  const renderCell = ({ item, index }) => {
    const groupTitle = getGroupTitle?.(item);
    const isInSameGroup = neighbor => neighbor && getGroupTitle?.(neighbor) === groupTitle;
    return (
      <GroupedListCell
        groupTitle={groupTitle}
        isFirst={!isInSameGroup(items[index - 1])}
        isLast={!isInSameGroup(items[index + 1])}
      >
        {renderItem(item)}
      </GroupedListCell>
    );
  };

  return (
    <FlatList
      data={items}
      renderItem={renderCell}
      ListHeaderComponent={header ? <View style={styles.supplement}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.supplement}>{footer}</View> : null}
      refreshControl={useRefreshControl(onRefresh)}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: spacing.lg + insets.bottom }}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  supplement: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
