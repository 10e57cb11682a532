// A virtualized list that looks like ListSections. Adjacent items with the same
// `getGroupTitle(item)` share a card.
import { useContext } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { sizes, spacing } from '../../theme/tokens';
import { GroupedListCell } from './GroupedListCell';
import { PaneContext } from './PaneContext';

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
  const pane = useContext(PaneContext);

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
      ListHeaderComponentStyle={pane === 'list' && styles.listPaneHeader}
      contentContainerStyle={[
        styles.content,
        pane === 'detail' && styles.detailPaneContent,
        { paddingBottom: spacing.lg + insets.bottom },
      ]}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: sizes.maxFormWidth },
  detailPaneContent: { maxWidth: sizes.maxPageWidth, padding: spacing.sm },
  listPaneHeader: { paddingBottom: spacing.md },
  supplement: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
