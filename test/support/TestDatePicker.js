// Stands in for the platform's date picker: changing its text picks that YYYY-MM-DD date.
import { TextInput } from 'react-native';

export const TestDatePicker = ({ value, onConfirm }) => (
  <TextInput testID="date-picker" value={value} onChangeText={onConfirm} />
);
