// A reviewer's Accept and Return actions on one submission.
import { useState } from 'react';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { canAccept } from '../../../server/contract/submissions';
import { useServices } from '../../context/ServicesContext';
import { cacheSubmission, invalidateSubmission } from '../../hooks/submissionCache';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { DIRECTORY_QUERY_KEY } from '../../hooks/useDirectory';
import { useFormatters } from '../../hooks/useFormatters';
import { getErrorMessage } from '../../utils/errorMessages';
import { showToast } from '../../utils/showToast';
import { getSubmissionTitle } from '../../utils/submissionText';
import { Button, ConfirmationSheet, StickyFooter } from '../ui';
import { ReturnSheet } from './ReturnSheet';
import { useReturnForm } from './useReturnForm';

export const ReviewFooter = ({ submission, onDecided }) => {
  const { t, i18n } = useTranslation('review');
  const { formatDate } = useFormatters();
  const queryClient = useQueryClient();
  const { reviewService } = useServices();
  const [sheet, setSheet] = useState(null);
  // A new version closes the sheet, so that a decision never applies to values hidden behind it.
  const openSheetName = sheet?.version === submission.version ? sheet.name : null;
  const openSheet = name => setSheet({ name, version: submission.version });
  const closeSheet = () => setSheet(null);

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
  // An acceptance whose response was lost has changed the directory too.
  const acceptUpdate = () =>
    acceptSubmission().finally(() => {
      queryClient.invalidateQueries({ queryKey: DIRECTORY_QUERY_KEY, refetchType: 'all' });
    });
  const returnForm = useReturnForm(submission, ({ comment }) =>
    applyDecision(reviewService.returnSubmission(submission, comment)),
  );

  // An accepted report can still be returned. An accepted update is final, so it asks first.
  const handleAccept =
    submission.kind === 'pct_report' ? acceptReportAction.run : () => openSheet('accept');

  return (
    <>
      <StickyFooter>
        <Button
          label={t('return')}
          variant="secondary"
          disabled={acceptReportAction.isPending}
          onPress={() => openSheet('return')}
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
          onConfirm={acceptUpdate}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
