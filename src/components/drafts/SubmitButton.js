// Queues a submission form. Staff cannot submit, so theirs goes to the officers as a draft.
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

export const SubmitButton = ({ submissionForm: { canSign, submitAction }, onInvalid }) => {
  const { t } = useTranslation('drafts');
  return (
    <Button
      label={t(canSign ? 'submit' : 'sendToOfficer')}
      isLoading={submitAction.isPending}
      onPress={() => submitAction.run(onInvalid)}
    />
  );
};
