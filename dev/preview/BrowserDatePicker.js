// Stands in for the platform's date picker. See DatePickerProps.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isCalendarDate } from '../../server/contract/dates';
import { BottomSheet } from '../../src/components/ui';

const INPUT_STYLE = {
  font: '15px Inter-Regular',
  padding: 12,
  border: '1px solid #828A9B',
  borderRadius: 10,
};

export const BrowserDatePicker = ({ title, value, minimumDate, onConfirm, onDismiss }) => {
  const { t } = useTranslation('ui');
  const [date, setDate] = useState(value);
  return (
    <BottomSheet
      title={title}
      actions={[
        { label: t('done'), disabled: !isCalendarDate(date), onPress: () => onConfirm(date) },
      ]}
      onClose={onDismiss}
    >
      <input
        type="date"
        aria-label={title}
        value={date}
        min={minimumDate}
        onChange={event => setDate(event.target.value)}
        style={INPUT_STYLE}
      />
    </BottomSheet>
  );
};
