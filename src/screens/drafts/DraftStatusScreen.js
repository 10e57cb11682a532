// Follows one draft from Submit to its outcome: sending, queued, failed or confirmed.
import { useTranslation } from 'react-i18next';
import { ConfirmedDraftView } from '../../components/drafts/ConfirmedDraftView';
import { FailedDraftView } from '../../components/drafts/FailedDraftView';
import { QueuedDraftView } from '../../components/drafts/QueuedDraftView';
import { ScreenContainer } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useDrafts } from '../../hooks/useDrafts';
import { useStore } from '../../hooks/useStore';

export const DraftStatusScreen = ({ route }) => {
  const { t } = useTranslation('submissions');
  const { kind, localId } = route.params;
  const { syncService } = useServices();
  const submission = useStore(syncService.store, state => state.submissionByLocalId[localId]);
  const draft = useDrafts().drafts.find(item => item.localId === localId);

  const renderStatus = () => {
    if (submission) {
      return <ConfirmedDraftView submission={submission} />;
    }
    // A discarded draft is gone while the screen slides away.
    if (!draft) {
      return null;
    }
    return draft.syncState === 'failed' ? (
      <FailedDraftView draft={draft} />
    ) : (
      <QueuedDraftView draft={draft} />
    );
  };

  return <ScreenContainer title={t(`kind.${kind}`)}>{renderStatus()}</ScreenContainer>;
};
