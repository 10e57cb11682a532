// A sheet that picks one of `options`, each { value, label, description }. The list is virtualized.
import { FlatList, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { ListItem } from './ListItem';
import { RowDivider } from './RowDivider';

export const OptionSheet = ({ title, searchBar, options, value, emptyView, onChange, onClose }) => {
  const { t } = useTranslation('ui');

  const renderOption = ({ item: option }) => (
    <ListItem
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      subtitle={option.description}
      accessory={option.value === value && <Icon name="check" color="link" />}
      hasChevron={false}
      onPress={() => {
        onChange(option.value);
        onClose();
      }}
    />
  );

  return (
    <BottomSheet title={title} isScrollable={false} onClose={onClose}>
      {searchBar && <View style={styles.searchBar}>{searchBar}</View>}
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={options}
        extraData={value}
        keyExtractor={option => String(option.value)}
        renderItem={renderOption}
        ItemSeparatorComponent={RowDivider}
        ListEmptyComponent={
          emptyView ?? (
            <AppText variant="secondary" align="center" style={styles.noMatches}>
              {t('noMatches')}
            </AppText>
          )
        }
        keyboardShouldPersistTaps="handled"
        style={[styles.list, searchBar && styles.searchableList]}
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  searchBar: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  list: { flexGrow: 0, marginBottom: spacing.sm },
  // A fixed height keeps the search bar in one position as the results change.
  searchableList: { height: 480 },
  noMatches: { padding: spacing.xl },
});
