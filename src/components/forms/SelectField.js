// A choice among `options` ({ value, label }, with string values): a wheel in a sheet on iOS,
// and a dropdown on Android.
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Picker } from '@react-native-picker/picker';
import { useTranslation } from 'react-i18next';
import { FieldContainer } from './FieldContainer';
import { PickerControl } from './PickerControl';
import { useFormField } from './useFormField';
import { WheelSheet } from './WheelSheet';

export const SelectField = ({ name, dependentFields, label, hint, options, onValueChange }) => {
  const { t } = useTranslation('ui');
  const field = useFormField(name, dependentFields);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find(option => option.value === field.value);
  const controlProps = { field, label, valueText: selectedOption?.label };

  const selectValue = value => {
    if (value && value !== field.value) {
      field.onSelect(value);
      onValueChange?.(value);
    }
  };

  return (
    <FieldContainer field={field} label={label} hint={hint}>
      {Platform.OS === 'ios' ? (
        <PickerControl {...controlProps} onPress={() => setIsSheetOpen(true)} />
      ) : (
        <View>
          <PickerControl {...controlProps} />
          <Picker
            mode="dropdown"
            accessibilityLabel={label}
            selectedValue={selectedOption?.value ?? ''}
            onValueChange={selectValue}
            style={styles.dropdown}
          >
            {!selectedOption && <Picker.Item label={t('choose')} value="" enabled={false} />}
            {options.map(option => (
              <Picker.Item key={option.value} label={option.label} value={option.value} />
            ))}
          </Picker>
        </View>
      )}
      {isSheetOpen && (
        <WheelSheet
          title={label}
          options={options}
          value={selectedOption?.value}
          onChange={selectValue}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FieldContainer>
  );
};

const styles = StyleSheet.create({
  // The dropdown takes the touches over the styled box. TalkBack would skip it at opacity 0.
  dropdown: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    backgroundColor: 'transparent',
    opacity: 0.01,
  },
});
