// A sheet at the bottom of a phone and in the center of a tablet. It is open while it is mounted.
// A toast would be drawn beneath it, so `errorMessage` is shown inline.
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, spacing } from '../../theme/tokens';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { FieldScrollView } from './FieldScrollView';
import { InlineAlert } from './InlineAlert';

/** `actions` holds the props of each Button. Set `isScrollable` to false if `children` is a list. */
export const BottomSheet = ({
  title,
  actions,
  errorMessage,
  isScrollable = true,
  onClose,
  children,
}) => {
  const styles = useStyles();
  const { t } = useTranslation('ui');
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isWideLayout = useIsWideLayout();
  const frameInsets = {
    marginTop: insets.top + spacing.lg,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  const sheetInsets = isWideLayout
    ? { marginBottom: bottomInset + spacing.lg }
    : { paddingBottom: bottomInset };

  return (
    <AppModal transparent animationType="fade" aria-label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.frame, isWideLayout && styles.centeredFrame, frameInsets]}>
          <View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, isWideLayout && styles.centeredSheet, sheetInsets]}
          >
            {!isWideLayout && <View style={styles.handle} />}
            <AppText variant="title" role="heading" style={styles.title}>
              {title}
            </AppText>
            {isScrollable ? (
              <FieldScrollView
                alwaysBounceVertical={false}
                style={styles.scrollView}
                contentStyle={styles.content}
              >
                {children}
              </FieldScrollView>
            ) : (
              children
            )}
            {Boolean(errorMessage) && (
              <View style={styles.content}>
                <InlineAlert tone="error" message={errorMessage} />
              </View>
            )}
            {actions && (
              <View style={styles.content}>
                <ButtonRow>
                  {actions.map(action => (
                    <Button key={action.label} {...action} />
                  ))}
                </ButtonRow>
              </View>
            )}
          </View>
        </View>
      </KeyboardAvoidingView>
    </AppModal>
  );
};

const useStyles = createStyleHook(colors => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centeredFrame: { alignItems: 'center', justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  centeredSheet: { width: 520, padding: spacing.sm, borderRadius: radii.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.buttonOutline,
  },
  title: { margin: spacing.lg, marginBottom: spacing.md },
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
