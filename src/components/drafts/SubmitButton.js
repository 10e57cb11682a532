// Queues a submission form. Staff cannot submit, so theirs goes to the officers as a draft.
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

// The button appears where Review was, so the second tap of a double tap would submit.
const DOUBLE_TAP_INTERVAL_MS = 350;

export const SubmitButton = ({ submissionForm: { canSign, submitAction }, onInvalid }) => {
  const { t } = useTranslation('drafts');
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsReady(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Button
      label={t(canSign ? 'submit' : 'sendToOfficer')}
      disabled={!isReady}
      isLoading={submitAction.isPending}
      onPress={() => submitAction.run(onInvalid)}
    />
  );
};
