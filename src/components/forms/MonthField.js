// A month (YYYY-MM-01), chosen in a sheet.
import { useState } from 'react';
import { capitalizeFirstLetter } from '../../../server/contract/formatters';
import { useFormatters } from '../../hooks/useFormatters';
import { MonthSheet } from '../ui';
import { FieldContainer } from './FieldContainer';
import { PickerControl } from './PickerControl';
import { useFormField } from './useFormField';

export const MonthField = ({ name, dependentFields, label, hint, maximumMonth }) => {
  const { formatMonth } = useFormatters();
  const field = useFormField(name, dependentFields);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <FieldContainer field={field} label={label} hint={hint}>
      <PickerControl
        field={field}
        label={label}
        icon="calendar"
        valueText={field.value && capitalizeFirstLetter(formatMonth(field.value))}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <MonthSheet
          title={label}
          value={field.value}
          maximumMonth={maximumMonth}
          onChange={field.onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldContainer>
  );
};
