import { useEffect } from 'react';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { returnInputSchema } from '../../../server/contract/submissions';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const getCommentKey = (id, version) => ['returnComment', id, version];

/**
 * The form of ReturnSheet. An unsent comment stays in the query cache until sign-out, so it is
 * still there after the reviewer has looked at another record.
 */
export function useReturnForm({ id, version }, onSubmit) {
  const queryClient = useQueryClient();
  const { data: comment = '' } = useQuery({
    queryKey: getCommentKey(id, version),
    queryFn: skipToken,
    gcTime: Infinity,
  });
  const { form, submitAction } = useSchemaForm({
    schema: returnInputSchema,
    defaultValues: { comment },
    onSubmit,
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          queryClient.setQueryData(getCommentKey(id, version), values.comment),
      }),
    [id, queryClient, subscribe, version],
  );

  return { form, submitAction };
}
