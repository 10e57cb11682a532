// The platform's date picker: a dialog on Android and a sheet on iOS. See DatePickerProps.
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { BottomSheet } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { parseCalendarDate, toCalendarDate } from '../../utils/calendarDate';

const DateDialog = ({ value, minimumDate, onConfirm, onDismiss }) => {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(value),
      minimumDate: minimumDate && parseCalendarDate(minimumDate),
      onValueChange: (event, date) => onConfirm(toCalendarDate(date)),
      onDismiss,
    });
  });

  // Opens once per mount: the declarative component reopens the dialog on each render.
  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
};

const DateSheet = ({ title, value, minimumDate, onConfirm, onDismiss }) => {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  const { locale } = useFormatters();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <BottomSheet
      title={title}
      actions={[{ label: t('done'), onPress: () => onConfirm(selectedDate) }]}
      onClose={onDismiss}
    >
      <DateTimePicker
        mode="date"
        display="inline"
        locale={locale}
        accentColor={colors.link}
        value={parseCalendarDate(selectedDate)}
        minimumDate={minimumDate && parseCalendarDate(minimumDate)}
        onValueChange={(event, date) => setSelectedDate(toCalendarDate(date))}
        style={styles.calendar}
      />
    </BottomSheet>
  );
};

export const DatePicker = Platform.OS === 'android' ? DateDialog : DateSheet;

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
