// A calendar date (YYYY-MM-DD), chosen with the device's date picker.
import { useState } from 'react';
import { useDeviceAdapters } from '../../context/DeviceAdaptersContext';
import { useFormatters } from '../../hooks/useFormatters';
import { getCurrentDate } from '../../utils/calendarDate';
import { FieldContainer } from './FieldContainer';
import { PickerControl } from './PickerControl';
import { useFormField } from './useFormField';

export const DateField = ({ name, label, minimumDate }) => {
  const { DatePicker } = useDeviceAdapters();
  const { formatDate } = useFormatters();
  const field = useFormField(name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const confirmDate = date => {
    setIsPickerOpen(false);
    field.onSelect(date);
  };

  return (
    <FieldContainer field={field} label={label}>
      <PickerControl
        field={field}
        label={label}
        icon="calendar"
        valueText={field.value && formatDate(field.value)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          title={label}
          value={field.value ?? getCurrentDate()}
          minimumDate={minimumDate}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </FieldContainer>
  );
};
