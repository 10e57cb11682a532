// Confirms and deletes a draft or returned record on the server.
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { removeCachedSubmission } from '../../hooks/submissionCache';
import { ConfirmationSheet } from '../ui';

export const DeleteSubmissionSheet = ({ kind, id, onDeleted, onClose }) => {
  const { t } = useTranslation('submissions');
  const queryClient = useQueryClient();
  const { submissionsService } = useServices();

  const deleteSubmission = async () => {
    await submissionsService.deleteSubmission(kind, id);
    removeCachedSubmission(queryClient, { kind, id });
    await onDeleted();
  };

  return (
    <ConfirmationSheet
      isDestructive
      title={t(`delete.title.${kind}`)}
      message={t('delete.message')}
      confirmLabel={t('common:delete')}
      onConfirm={deleteSubmission}
      onClose={onClose}
    />
  );
};
