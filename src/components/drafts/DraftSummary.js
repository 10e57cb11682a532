// A queued or failed draft, followed by the actions in `children` and by Discard.
import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { joinTexts } from '../../utils/joinTexts';
import { ICON_BY_KIND } from '../../utils/submissionText';
import { SubmissionStatusLabel } from '../submissions/SubmissionStatusLabel';
import { ListItem, ListSection } from '../ui';
import { DiscardDraftSheet } from './DiscardDraftSheet';
import { useDraftText } from './useDraftText';

export const DraftSummary = ({ draft, sectionTitle, children }) => {
  const { t } = useTranslation('drafts');
  const navigation = useNavigation();
  const { draftsService } = useServices();
  const { title, affiliateLabel, amountText } = useDraftText(draft);
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);

  const discardDraft = async () => {
    await draftsService.deleteDraft(draft.localId);
    navigation.goBack();
  };

  return (
    <>
      <ListSection title={sectionTitle}>
        <ListItem
          accessible
          icon={ICON_BY_KIND[draft.kind]}
          title={title}
          subtitle={joinTexts(affiliateLabel, amountText ?? draft.payload.personName)}
          trailing={<SubmissionStatusLabel status={draft.syncState} />}
        />
        {children}
        {draft.syncState !== 'sending' && (
          <ListItem
            isDestructive
            icon="x-circle"
            title={t('discard.action')}
            onPress={() => setIsDiscardSheetOpen(true)}
          />
        )}
      </ListSection>
      {isDiscardSheetOpen && (
        <DiscardDraftSheet
          draft={draft}
          onConfirm={discardDraft}
          onClose={() => setIsDiscardSheetOpen(false)}
        />
      )}
    </>
  );
};
