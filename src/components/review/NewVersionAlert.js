// Tells a reviewer that the open record has changed. `auditEvent` is its latest change.
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinTexts } from '../../utils/joinTexts';
import { formatRecentTime } from '../../utils/relativeTime';
import { InlineAlert } from '../ui';

export const NewVersionAlert = ({ auditEvent: { action, actorName, createdAt } }) => {
  const { t, i18n } = useTranslation('review');
  const message = joinTexts(
    t(`submissions:history.${action}`),
    actorName,
    formatRecentTime(i18n, createdAt),
  );
  useAnnouncement(`${t('newVersion')}. ${message}`);
  return <InlineAlert tone="info" title={t('newVersion')} message={message} />;
};
