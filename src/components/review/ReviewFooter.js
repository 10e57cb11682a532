// A reviewer's Accept and Return actions on one submission.
import { useState } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { canAccept, returnInputSchema } from '../../../server/contract/submissions';
import { useServices } from '../../context/ServicesContext';
import { cacheSubmission, invalidateSubmission } from '../../hooks/submissionCache';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getErrorMessage } from '../../utils/errorMessages';
import { showToast } from '../../utils/showToast';
import { getSubmissionTitle } from '../../utils/submissionText';
import { Button, ConfirmationSheet, StickyFooter } from '../ui';
import { ReturnSheet } from './ReturnSheet';

export const ReviewFooter = ({ submission, onDecided }) => {
  const { t, i18n } = useTranslation('review');
  const { formatDate } = useFormatters();
  const queryClient = useQueryClient();
  const { reviewService } = useServices();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  async function applyDecision(request) {
    const decidedSubmission = await request.catch(error => {
      // Someone else may have changed the record, so show its current state.
      invalidateSubmission(queryClient, submission);
      throw error;
    });
    cacheSubmission(queryClient, decidedSubmission);
    showToast(
      t(`toast.${decidedSubmission.status}`, { title: getSubmissionTitle(i18n, submission) }),
    );
    onDecided();
  }

  const acceptSubmission = () => applyDecision(reviewService.acceptSubmission(submission));
  const acceptReportAction = useAsyncAction(() =>
    acceptSubmission().catch(error => showToast(getErrorMessage(t, error), 'error')),
  );
  const returnForm = useSchemaForm({
    schema: returnInputSchema,
    defaultValues: { comment: '' },
    onSubmit: ({ comment }) => applyDecision(reviewService.returnSubmission(submission, comment)),
  });

  // An accepted report can still be returned. An accepted update is final, so it asks first.
  const handleAccept =
    submission.kind === 'pct_report' ? acceptReportAction.run : () => setOpenSheetName('accept');

  return (
    <>
      <StickyFooter>
        <Button
          label={t('return')}
          variant="secondary"
          onPress={() => setOpenSheetName('return')}
        />
        {canAccept(submission) && (
          <Button
            label={t('accept')}
            isLoading={acceptReportAction.isPending}
            onPress={handleAccept}
          />
        )}
      </StickyFooter>
      {openSheetName === 'return' && <ReturnSheet {...returnForm} onClose={closeSheet} />}
      {openSheetName === 'accept' && (
        <ConfirmationSheet
          title={t('acceptUpdate.title')}
          message={t('acceptUpdate.message', { date: formatDate(submission.effectiveDate) })}
          confirmLabel={t('accept')}
          onConfirm={acceptSubmission}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
