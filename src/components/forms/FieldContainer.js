// A field's label, control, and error or hint. `field` is the result of useFormField.
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui';
import { FieldError } from './FieldError';

export const FieldContainer = ({ field, label, hint, style, children }) => (
  <View ref={field.containerRef} collapsable={false} style={[styles.container, style]}>
    {/* The control carries the same text as its accessible name. */}
    <AppText variant="label" aria-hidden>
      {label}
    </AppText>
    {children}
    <FieldError message={field.errorMessage} />
    {!field.errorMessage && Boolean(hint) && <AppText variant="caption">{hint}</AppText>}
  </View>
);

const styles = StyleSheet.create({
  container: { gap: 6 },
});
