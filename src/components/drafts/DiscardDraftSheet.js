// Confirms that a draft is to be removed from this device.
import { useTranslation } from 'react-i18next';
import { isInSyncQueue } from '../../services/localDraft';
import { ConfirmationSheet } from '../ui';

function getMessageKey(draft) {
  if (isInSyncQueue(draft)) {
    return 'discard.queuedMessage';
  }
  return draft.serverId ? 'discard.changesMessage' : 'discard.message';
}

export const DiscardDraftSheet = ({ draft, onConfirm, onClose }) => {
  const { t } = useTranslation('drafts');
  return (
    <ConfirmationSheet
      isDestructive
      title={t(draft.serverId ? 'discard.changesTitle' : 'discard.title')}
      message={t(getMessageKey(draft))}
      confirmLabel={t('discard.confirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
};
