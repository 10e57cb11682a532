// A sheet that picks a month (YYYY-MM-01). Neither platform has a native month picker.
import { useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { addMonths } from '../../../server/contract/dates';
import { capitalizeFirstLetter } from '../../../server/contract/formatters';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, sizes, spacing } from '../../theme/tokens';
import { getCurrentDate } from '../../utils/calendarDate';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export const MonthSheet = ({ title, value, maximumMonth, onChange, onClose }) => {
  const styles = useStyles();
  const { t } = useTranslation('ui');
  const { formatMonth, formatShortMonthName } = useFormatters();
  const [year, setYear] = useState(Number((value ?? getCurrentDate()).slice(0, 4)));
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01-01`, index));
  const isAfterMaximum = month => Boolean(maximumMonth) && month > maximumMonth;

  const selectMonth = month => {
    onChange(month);
    onClose();
  };

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View style={styles.yearRow}>
        <IconButton
          icon="chevron-left"
          label={t('previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="title" aria-live="polite">
          {year}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('nextYear')}
          disabled={isAfterMaximum(`${year + 1}-01-01`)}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {months.map(month => (
          <Touchable
            key={month}
            role="radio"
            aria-label={formatMonth(month)}
            aria-checked={month === value}
            disabled={isAfterMaximum(month)}
            feedback="dim"
            onPress={() => selectMonth(month)}
            style={[
              styles.month,
              !isAfterMaximum(month) && styles.availableMonth,
              month === value && styles.selectedMonth,
            ]}
          >
            <AppText variant="bodyMedium" color={month === value ? 'onPrimary' : 'onSurface'}>
              {capitalizeFirstLetter(formatShortMonthName(month))}
            </AppText>
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
};

const useStyles = createStyleHook(colors => ({
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  month: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.control,
    borderRadius: radii.control,
  },
  availableMonth: { backgroundColor: colors.background },
  selectedMonth: { backgroundColor: colors.primary },
}));
