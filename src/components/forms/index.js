// Form fields. Each reads its value from the surrounding react-hook-form FormProvider.
export { DateField } from './DateField';
export { DiscardChangesGuard } from './DiscardChangesGuard';
export { FieldContainer } from './FieldContainer';
export { FieldError } from './FieldError';
export { MonthField } from './MonthField';
export { PasswordField } from './PasswordField';
export { PickerControl } from './PickerControl';
export { SelectField } from './SelectField';
export { TextControl } from './TextControl';
export { TextField } from './TextField';
export { useFormField } from './useFormField';
