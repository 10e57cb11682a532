// What is held on this device: unreadable drafts, recovered drafts and the sync queue.
import { useTranslation } from 'react-i18next';
import { useDrafts } from '../../hooks/useDrafts';
import { DraftRow } from '../drafts/DraftRow';
import { InlineAlert, ListSection } from '../ui';

export const DeviceDraftSections = () => {
  const { t } = useTranslation('home');
  const { drafts, recoveredIds, unsavedIds, unreadableCount } = useDrafts();
  const selectDrafts = localIds => drafts.filter(draft => localIds.includes(draft.localId));
  const syncingDrafts = drafts
    .filter(draft => draft.syncState !== 'editing')
    .sort((a, b) => a.queueSequence - b.queueSequence);

  return (
    <>
      {unreadableCount > 0 && (
        <InlineAlert
          tone="warning"
          title={t('unreadable.title', { count: unreadableCount })}
          message={t('unreadable.message')}
        />
      )}
      <ListSection title={t('unsavedDrafts')}>
        {selectDrafts(unsavedIds).map(draft => (
          <DraftRow key={draft.localId} draft={draft} icon="alert-circle" />
        ))}
      </ListSection>
      <ListSection title={t('recoveredDrafts')} testID="recovered-section">
        {selectDrafts(recoveredIds).map(draft => (
          <DraftRow key={draft.localId} draft={draft} icon="rotate-ccw" />
        ))}
      </ListSection>
      <ListSection title={t('waitingToSync')} testID="sync-section">
        {syncingDrafts.map(draft => (
          <DraftRow key={draft.localId} draft={draft} />
        ))}
      </ListSection>
    </>
  );
};
