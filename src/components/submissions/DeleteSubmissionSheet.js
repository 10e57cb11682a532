// Confirms and deletes a draft or returned record on the server.
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { invalidateSubmission, removeCachedSubmission } from '../../hooks/submissionCache';
import { ConfirmationSheet } from '../ui';

export const DeleteSubmissionSheet = ({ kind, id, onDeleted, onClose }) => {
  const { t } = useTranslation('submissions');
  const queryClient = useQueryClient();
  const { submissionsService } = useServices();

  const deleteSubmission = async () => {
    await submissionsService.deleteSubmission(kind, id).catch(error => {
      // After `not_found` the record is gone: another user or an earlier attempt deleted it.
      if (error.code !== 'not_found') {
        throw error;
      }
    });
    removeCachedSubmission(queryClient, { kind, id });
    await onDeleted();
  };

  // A refusal means that the record has changed. Refetching it earlier would unmount the sheet.
  const closeSheet = () => {
    invalidateSubmission(queryClient, { kind, id });
    onClose();
  };

  return (
    <ConfirmationSheet
      isDestructive
      title={t(`delete.title.${kind}`)}
      message={t('delete.message')}
      confirmLabel={t('common:delete')}
      onConfirm={deleteSubmission}
      onClose={closeSheet}
    />
  );
};
