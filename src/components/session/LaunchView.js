// Continues the native launch screen while stored data loads.
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { createStyleHook } from '../../theme/createStyleHook';
import { Logo } from '../ui';

export const LaunchView = () => {
  const styles = useStyles();
  const { t } = useTranslation('ui');
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.container}>
      <Logo size={96} />
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
