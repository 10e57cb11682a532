// The drafts on this device that have not been sent yet, most recently saved first.
import { useTranslation } from 'react-i18next';
import { DraftRow } from '../../components/drafts/DraftRow';
import {
  AppText,
  EmptyView,
  ListSection,
  ScreenContainer,
  ScrollContent,
} from '../../components/ui';
import { useDrafts } from '../../hooks/useDrafts';

export const DraftsScreen = () => {
  const { t } = useTranslation('drafts');
  const drafts = useDrafts()
    .drafts.filter(draft => draft.syncState === 'editing')
    .sort((a, b) => b.lastSavedAt.localeCompare(a.lastSavedAt));

  return (
    <ScreenContainer title={t('pendingTitle')}>
      {drafts.length === 0 ? (
        <EmptyView icon="file" title={t('empty.title')} message={t('empty.message')} />
      ) : (
        <ScrollContent>
          <ListSection>
            {drafts.map(draft => (
              <DraftRow key={draft.localId} draft={draft} />
            ))}
          </ListSection>
          <AppText variant="secondary" align="center">
            {t('pendingHint')}
          </AppText>
        </ScrollContent>
      )}
    </ScreenContainer>
  );
};
