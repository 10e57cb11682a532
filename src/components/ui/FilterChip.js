// Shows a filter's value and opens its options. FilterChipRow lays out several.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const FilterChip = ({ label, isActive = false, ...touchableProps }) => {
  const styles = useStyles();
  const { t } = useTranslation('ui');
  const color = isActive ? 'link' : 'onSurfaceVariant';
  return (
    <Touchable
      feedback="dim"
      accessibilityHint={isActive ? t('filterApplied') : undefined}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.chip, isActive && styles.activeChip]}>
        <AppText variant="secondaryMedium" color={color} style={styles.label}>
          {label}
        </AppText>
        <Icon name="chevron-down" size={14} color={color} />
      </View>
    </Touchable>
  );
};

const useStyles = createStyleHook(colors => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radii.pill,
  },
  activeChip: { borderColor: colors.primaryMuted, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
}));
