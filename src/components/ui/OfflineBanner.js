// The strip under the header while the server cannot be reached.
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../context/OfflineContext';
import { createStyleHook } from '../../theme/createStyleHook';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export const OfflineBanner = () => {
  const styles = useStyles();
  const { t } = useTranslation('ui');
  if (!useIsOffline()) {
    return null;
  }
  return (
    <View accessible role="status" style={styles.banner}>
      <Icon name="wifi-off" size={15} color="inverseOnSurface" />
      <AppText variant="secondaryMedium" color="inverseOnSurface" style={styles.text}>
        {t('offlineBanner')}
      </AppText>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.inverseSurface,
  },
  text: { flexShrink: 1 },
}));
