// A search box with a clear button. `label` is both its placeholder and its accessible name.
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { MAX_QUERY_LENGTH } from '../../../server/contract/limits';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, spacing } from '../../theme/tokens';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useIsStackedLayout } from './PaneContext';

export const SearchBar = ({ label, value, onChangeText }) => {
  const styles = useStyles();
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  const isStacked = useIsStackedLayout();
  return (
    <View style={[styles.bar, value === '' && styles.emptyBar]}>
      <Icon name="search" size={18} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        // A placeholder cannot wrap.
        placeholder={isStacked ? t('search') : label}
        placeholderTextColor={colors.onSurfaceVariant}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton icon="x" size={18} label={t('clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
  emptyBar: { paddingRight: spacing.sm },
}));
