// The full-screen drawing modal. It neither scrolls nor closes by gesture, and its strokes are
// kept in signature coordinates, so they survive rotation.
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_SIGNATURE_LENGTH } from '../../../server/contract/limits';
import {
  isSignatureEmpty,
  SIGNATURE_HEIGHT,
  SIGNATURE_WIDTH,
} from '../../../server/contract/signature';
import { createStyleHook } from '../../theme/createStyleHook';
import { radii, sizes, spacing } from '../../theme/tokens';
import { FieldError } from '../forms';
import {
  AppModal,
  AppText,
  Button,
  Icon,
  IconButton,
  ScreenHeader,
  StickyFooter,
  TextButton,
  useIsStackedLayout,
} from '../ui';
import { SignatureImage } from './SignatureImage';
import { StrokeCanvas } from './StrokeCanvas';

const ASPECT_RATIO = SIGNATURE_WIDTH / SIGNATURE_HEIGHT;
// The header, the footer, one line of text and the gaps between them.
const RESERVED_HEIGHT = 176;
const COMPACT_WINDOW_HEIGHT = 480;

/** `onDone` receives the path, or null if the pad is empty. */
export const SignaturePad = ({ summary, signerLabel, onDone, onCancel }) => {
  const styles = useStyles();
  const { t } = useTranslation('submissions');
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isStacked = useIsStackedLayout();
  const [path, setPath] = useState('');
  const [isFull, setIsFull] = useState(false);

  const padWidth = Math.min(
    sizes.maxFormWidth,
    width - insets.left - insets.right - 2 * spacing.lg,
    (height - insets.top - insets.bottom - RESERVED_HEIGHT) * ASPECT_RATIO,
  );
  const isPortraitPhone = height > width && width < sizes.maxFormWidth;

  const addStroke = strokePath => {
    if (path.length + strokePath.length > MAX_SIGNATURE_LENGTH) {
      setIsFull(true);
    } else {
      setPath(previousPath => previousPath + strokePath);
    }
  };

  const clearPad = () => {
    setPath('');
    setIsFull(false);
  };

  return (
    <AppModal
      animationType="slide"
      presentationStyle="fullScreen"
      aria-label={t('signature.title')}
      onClose={onCancel}
    >
      <View style={styles.screen}>
        <ScreenHeader
          title={t('signature.title')}
          left={
            isStacked ? (
              <IconButton icon="x" size={26} label={t('ui:cancel')} onPress={onCancel} />
            ) : (
              <TextButton
                label={t('ui:cancel')}
                variant="bodyMedium"
                onPress={onCancel}
                style={styles.cancelButton}
              />
            )
          }
        />
        <View style={styles.body}>
          <View style={styles.heading}>
            {height >= COMPACT_WINDOW_HEIGHT && (
              <AppText variant="title" align="center">
                {t('signature.instruction')}
              </AppText>
            )}
            <AppText variant="secondary" align="center">
              {summary}
            </AppText>
          </View>
          <View style={[styles.pad, { width: padWidth, height: padWidth / ASPECT_RATIO }]}>
            <View style={styles.baseline}>
              <AppText
                variant="caption"
                color="signatureCaption"
                numberOfLines={1}
                allowFontScaling={false}
              >
                {signerLabel}
              </AppText>
            </View>
            <SignatureImage path={path} testID="signature-preview" />
            <StrokeCanvas
              label={t('signature.padLabel')}
              width={padWidth}
              onStrokeEnd={addStroke}
            />
          </View>
          <FieldError message={isFull && t('signature.padFull')} />
          {isPortraitPhone && (
            <View style={styles.hint}>
              <Icon name="rotate-cw" size={13} color="onSurfaceMuted" />
              <AppText variant="caption" style={styles.hintText}>
                {t('signature.rotateHint')}
              </AppText>
            </View>
          )}
        </View>
        <StickyFooter>
          <Button label={t('signature.clear')} variant="secondary" onPress={clearPad} />
          <Button
            label={t('ui:done')}
            onPress={() => onDone(isSignatureEmpty(path) ? null : path)}
          />
        </StickyFooter>
      </View>
    </AppModal>
  );
};

const useStyles = createStyleHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background, userSelect: 'none' },
  cancelButton: { marginLeft: spacing.md },
  body: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  heading: { gap: 2, paddingHorizontal: spacing.lg },
  pad: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.section,
    backgroundColor: colors.signaturePaper,
  },
  baseline: {
    position: 'absolute',
    left: 20,
    right: 20,
    bottom: spacing.sm,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.signatureRule,
  },
  hint: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.lg },
  hintText: { flexShrink: 1 },
}));
