// The iOS picker wheel, which needs a sheet to be visible at its full height.
import { useState } from 'react';
import { Picker } from '@react-native-picker/picker';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { BottomSheet } from '../ui';

export const WheelSheet = ({ title, options, value, onChange, onClose }) => {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  const [wheelValue, setWheelValue] = useState(value ?? options[0]?.value ?? null);

  const confirmValue = () => {
    onChange(wheelValue);
    onClose();
  };

  return (
    <BottomSheet
      title={title}
      actions={[{ label: t('done'), onPress: confirmValue }]}
      onClose={onClose}
    >
      <Picker
        accessibilityLabel={title}
        selectedValue={wheelValue}
        onValueChange={setWheelValue}
        itemStyle={{ color: colors.onSurface }}
      >
        {options.map(option => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
    </BottomSheet>
  );
};
