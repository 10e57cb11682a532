// The month that is shown, with buttons for its neighbors and a sheet for any other.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { addMonths } from '../../../server/contract/dates';
import { capitalizeFirstLetter } from '../../../server/contract/formatters';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/tokens';
import { AppText, Icon, IconButton, MonthSheet, Touchable } from '../ui';

export const MonthStepper = ({ month, maximumMonth, subtitle, onChange }) => {
  const { t } = useTranslation('filing');
  const { formatMonth } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Touchable
        feedback="dim"
        accessibilityHint={t('chooseMonth')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.monthButton}
      >
        <View style={styles.titleRow}>
          <AppText variant="bodySemiBold" align="center" aria-live="polite" style={styles.title}>
            {capitalizeFirstLetter(formatMonth(month))}
          </AppText>
          <Icon name="chevron-down" size={14} />
        </View>
        {Boolean(subtitle) && (
          <AppText variant="caption" align="center">
            {subtitle}
          </AppText>
        )}
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('nextMonth')}
        disabled={month >= maximumMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
      {isSheetOpen && (
        <MonthSheet
          title={t('chooseMonth')}
          value={month}
          maximumMonth={maximumMonth}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  // The negative margins line the arrows up with the header's buttons.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
    marginVertical: -spacing.xs,
  },
  monthButton: { flex: 1, justifyContent: 'center' },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
});
