import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useAsyncAction } from './useAsyncAction';

/**
 * A form that is sent at once, without a draft. `onSubmit` receives the output of `schema`.
 * The server's field errors, and any error code in `fieldNameByErrorCode`, appear on their fields;
 * every other failure is `submitAction.errorMessage`.
 */
export function useSchemaForm({ schema, defaultValues, fieldNameByErrorCode = {}, onSubmit }) {
  const form = useForm({
    defaultValues,
    resolver: valibotResolver(schema),
    mode: 'all',
    // Runs cross-field checks while another field is invalid.
    criteriaMode: 'all',
  });

  function listFieldErrors({ code, fieldErrors = {} }) {
    const fieldName = fieldNameByErrorCode[code];
    const entries = fieldName ? [[fieldName, `errors:${code}`]] : Object.entries(fieldErrors);
    return entries.filter(([name]) => name in defaultValues);
  }

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldErrors = listFieldErrors(error);
      if (fieldErrors.length === 0) {
        throw error;
      }
      fieldErrors.forEach(([name, message], index) =>
        form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 }),
      );
    }
  }

  const submitAction = useAsyncAction(() => form.handleSubmit(submitValues)());
  return { form, submitAction };
}
