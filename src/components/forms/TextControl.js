// An outlined text input for a `field` from useFormField. The Next key focuses `nextFieldName`.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormContext } from 'react-hook-form';
import { spacing } from '../../theme/tokens';
import { AppTextInput } from '../ui';
import { INPUT_PROPS_BY_TYPE } from './inputTypes';
import { useControlStyles } from './useControlStyles';

// Far above every field's limit, so that pasted text gets an error and a draft stays storable.
const MAX_INPUT_LENGTH = 10_000;

/** `type` is a key of INPUT_PROPS_BY_TYPE. */
export const TextControl = ({
  field,
  type,
  label,
  nextFieldName,
  trailing,
  style,
  inputStyle,
  onBlur,
  ...inputProps
}) => {
  const controlStyles = useControlStyles();
  const { setFocus } = useFormContext();
  const [isFocused, setIsFocused] = useState(false);
  const typeProps = INPUT_PROPS_BY_TYPE[type];

  const returnKeyProps = nextFieldName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextFieldName),
      }
    : { returnKeyType: typeProps.multiline ? 'default' : 'done' };

  const handleFocus = () => {
    setIsFocused(true);
    field.onFocus();
  };

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
    field.onBlur();
  };

  return (
    <View
      style={[
        controlStyles.box,
        isFocused && controlStyles.focusedBox,
        field.errorMessage && controlStyles.invalidBox,
        style,
      ]}
    >
      <AppTextInput
        ref={field.inputRef}
        aria-label={label}
        aria-invalid={Boolean(field.errorMessage)}
        accessibilityHint={field.errorMessage ?? undefined}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, typeProps.multiline && styles.multilineInput, inputStyle]}
        maxLength={MAX_INPUT_LENGTH}
        {...typeProps}
        {...returnKeyProps}
        {...inputProps}
      />
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  input: { paddingHorizontal: spacing.md },
  multilineInput: {
    minHeight: 76,
    maxHeight: 180,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
