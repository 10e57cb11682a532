// Tells a reviewer what happened when `submission` is no longer the version that was first shown.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import { joinTexts } from '../../utils/joinTexts';
import { formatRecentTime } from '../../utils/relativeTime';
import { InlineAlert } from '../ui';

export const NewVersionAlert = ({ submission }) => {
  const { t, i18n } = useTranslation('review');
  const [initialVersion] = useState(submission.version);
  const lastEvent = submission.version > initialVersion && submission.auditEvents?.at(-1);
  useAnnouncement(lastEvent && t('newVersion'));
  if (!lastEvent) {
    return null;
  }
  return (
    <View style={styles.container}>
      <InlineAlert
        tone="info"
        title={t('newVersion')}
        message={joinTexts(
          t(`submissions:history.${lastEvent.action}`),
          lastEvent.actorName,
          formatRecentTime(i18n, lastEvent.createdAt),
        )}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { padding: spacing.lg, paddingBottom: spacing.xs },
});
