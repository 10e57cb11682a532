// The root of every screen: header, offline banner, and keyboard and safe-area insets.
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../theme/createStyleHook';
import { BackButton } from './BackButton';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';

export const ScreenContainer = ({
  title,
  hasHeader = true,
  hasOfflineBanner = true,
  headerLeft = <BackButton />,
  headerRight,
  headerAccessory,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, !hasHeader && styles.plainScreen]}
    >
      {hasHeader ? (
        <ScreenHeader
          title={title}
          left={headerLeft}
          right={headerRight}
          accessory={headerAccessory}
        />
      ) : (
        <View style={{ height: insets.top }} />
      )}
      {hasOfflineBanner && <OfflineBanner />}
      <View style={[styles.body, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  plainScreen: { backgroundColor: colors.surface },
  body: { flex: 1 },
}));
