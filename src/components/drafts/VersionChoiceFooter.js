// Resolves a conflict between a failed draft and an editable record on the server.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useSubmissionNavigation } from '../../hooks/useSubmissionNavigation';
import { Button, ConfirmationSheet, StickyFooter } from '../ui';

export const VersionChoiceFooter = ({ draft, existingRecord, onKeepMine }) => {
  const { t } = useTranslation('drafts');
  const { draftsService } = useServices();
  const { editSubmission } = useSubmissionNavigation('replace');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const switchToSavedVersion = async () => {
    await draftsService.deleteDraft(draft.localId);
    editSubmission(existingRecord);
  };

  return (
    <>
      <StickyFooter>
        <Button
          label={t('conflict.useSaved')}
          variant="secondary"
          onPress={() => setIsSheetOpen(true)}
        />
        <Button label={t('conflict.keepMine')} onPress={onKeepMine} />
      </StickyFooter>
      {isSheetOpen && (
        <ConfirmationSheet
          isDestructive
          title={t('conflict.useSavedTitle')}
          message={t('conflict.useSavedMessage')}
          confirmLabel={t('conflict.discardMine')}
          onConfirm={switchToSavedVersion}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
