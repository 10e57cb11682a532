import { useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RevealViewContext } from '../ui/FieldScrollView';

/**
 * Connects a field to the surrounding FormProvider. Attach `containerRef` to the field's outer
 * view and `inputRef` to its text input, if any. `dependentFields` names the other fields whose
 * validity depends on this one.
 */
export function useFormField(name, dependentFields) {
  const { t } = useTranslation('validation');
  const revealView = useContext(RevealViewContext);
  const { field, fieldState, formState } = useController({
    name,
    rules: { deps: dependentFields },
  });
  const containerRef = useRef(null);
  const inputRef = useRef(null);

  // react-hook-form calls focus() on the first invalid field, and for the Next key.
  useImperativeHandle(field.ref, () => ({
    focus() {
      inputRef.current?.focus();
      revealView(containerRef.current);
    },
  }));

  const { error, isTouched } = fieldState;
  const { isSubmitted } = formState;
  return {
    value: field.value,
    errorMessage: error && (isTouched || isSubmitted) ? t([error.message, 'invalid']) : null,
    containerRef,
    inputRef,
    onChange: field.onChange,
    onFocus: () => revealView(containerRef.current),
    onBlur() {
      revealView(null);
      // Validating an unchanged value would erase the error that only the server can find.
      if (error?.type !== 'server') {
        field.onBlur();
      }
    },
    /** For pickers, where choosing a value also leaves the field. */
    onSelect(value) {
      field.onChange(value);
      field.onBlur();
    },
  };
}
