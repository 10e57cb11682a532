// Tells the last user why they were signed out, and what is still on the device.
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';
import { InlineAlert } from '../ui';

const ALERT_PROPS_BY_REASON = {
  requested: { tone: 'info', icon: 'log-out' },
  idle: { tone: 'info', icon: 'clock' },
  unauthenticated: { tone: 'info', icon: 'clock' },
  emailChanged: { tone: 'info', icon: 'mail' },
  inactive: { tone: 'error' },
};

export const SignOutNotice = ({ userId, reason }) => {
  const { t } = useTranslation('auth');
  const draftsService = useServices().getDraftsService(userId);
  const { drafts, unsavedIds } = useStore(draftsService.store);
  const savedCount = drafts.length - unsavedIds.length;
  const unsentCount = drafts.filter(draft => draft.syncState !== 'editing').length;

  useEffect(() => {
    // If storage is unreadable the counts are omitted; signing in reports the failure.
    draftsService.loadDrafts().catch(() => {});
  }, [draftsService]);

  return (
    <>
      {reason && (
        <InlineAlert
          {...ALERT_PROPS_BY_REASON[reason]}
          title={t(reason === 'inactive' ? 'errors:inactive' : `signOutReason.${reason}`)}
          message={savedCount > 0 && t('draftsSafe', { count: savedCount })}
        />
      )}
      {unsavedIds.length > 0 && <InlineAlert tone="error" message={t('unsavedWarning')} />}
      {unsentCount > 0 && (
        <InlineAlert
          tone="warning"
          icon="upload-cloud"
          message={t(reason === 'inactive' ? 'unsentInactiveWarning' : 'unsentWarning', {
            count: unsentCount,
          })}
        />
      )}
    </>
  );
};
