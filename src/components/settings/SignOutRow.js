// Signs out, after a confirmation if any draft has not reached the server.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useDrafts } from '../../hooks/useDrafts';
import { ConfirmationSheet, ListItem } from '../ui';

export const SignOutRow = () => {
  const { t } = useTranslation('settings');
  const { sessionService } = useServices();
  const { drafts, unsavedIds } = useDrafts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const signOut = () => sessionService.signOut('requested');

  const getMessage = () => {
    if (unsavedIds.length > 0) {
      return t('auth:unsavedWarning');
    }
    // The queue can send the last draft while the sheet is open.
    return drafts.length > 0 ? t('signOut.unsent', { count: drafts.length }) : t('signOut.allSent');
  };

  return (
    <>
      <ListItem
        isDestructive
        icon="log-out"
        title={t('signOut.action')}
        onPress={drafts.length > 0 ? () => setIsSheetOpen(true) : signOut}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          isDestructive
          title={t('signOut.title')}
          message={getMessage()}
          confirmLabel={t('signOut.action')}
          onConfirm={signOut}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
