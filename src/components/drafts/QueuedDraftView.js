// The status screen while a draft is being sent or is waiting for a retry.
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../context/OfflineContext';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSubmissionNavigation } from '../../hooks/useSubmissionNavigation';
import { InlineAlert, ListItem, ScrollContent, StatusHeading } from '../ui';
import { DoneFooter } from './DoneFooter';
import { DraftSummary } from './DraftSummary';

export const QueuedDraftView = ({ draft }) => {
  const { t } = useTranslation('drafts');
  const isOffline = useIsOffline();
  const { draftsService, syncService } = useServices();
  const { editDraft } = useSubmissionNavigation('replace');
  const isSending = draft.syncState === 'sending';

  const editAction = useAsyncAction(async () => {
    await draftsService.reopenDraft(draft.localId);
    // A retry may have started in the meantime.
    if (draftsService.findDraft(draft.localId)?.syncState === 'editing') {
      editDraft(draft);
    }
  });

  return (
    <>
      <ScrollContent>
        {isSending ? (
          <StatusHeading
            isLoading
            tone="info"
            title={t('sending.title')}
            message={t('sending.message')}
          />
        ) : (
          <StatusHeading
            icon="upload-cloud"
            tone="warning"
            title={t('queued.title')}
            message={t(isOffline ? 'queued.offlineMessage' : 'queued.retryMessage')}
          />
        )}
        {editAction.error && <InlineAlert tone="error" message={editAction.errorMessage} />}
        <DraftSummary draft={draft}>
          {!isSending && (
            <ListItem
              icon="refresh-cw"
              title={t('sendNow')}
              hasChevron={false}
              onPress={syncService.processQueue}
            />
          )}
          {!isSending && (
            <ListItem icon="edit-3" title={t('common:edit')} onPress={editAction.run} />
          )}
        </DraftSummary>
      </ScrollContent>
      <DoneFooter />
    </>
  );
};
