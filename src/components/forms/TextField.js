// A labeled text input. See TextControl for the other props.
import { FieldContainer } from './FieldContainer';
import { TextControl } from './TextControl';
import { useFormField } from './useFormField';

export const TextField = ({ name, dependentFields, label, hint, ...controlProps }) => {
  const field = useFormField(name, dependentFields);
  return (
    <FieldContainer field={field} label={label} hint={hint}>
      <TextControl field={field} label={label} {...controlProps} />
    </FieldContainer>
  );
};
