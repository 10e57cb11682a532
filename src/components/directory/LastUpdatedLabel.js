// When the server last confirmed the device's copy of the directory.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { isToday } from 'date-fns/isToday';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/tokens';
import { AppText, Icon } from '../ui';

export const LastUpdatedLabel = memo(({ timestamp }) => {
  const { t } = useTranslation('directory');
  const { formatTime, formatShortTimestamp } = useFormatters();
  return (
    <View style={styles.row}>
      <Icon name="clock" size={13} color="onSurfaceMuted" />
      <AppText variant="caption" style={styles.text}>
        {isToday(timestamp)
          ? t('lastUpdatedToday', { time: formatTime(timestamp) })
          : t('lastUpdated', { time: formatShortTimestamp(timestamp) })}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
