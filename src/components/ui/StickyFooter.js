// The bar of actions at the bottom of a screen or pane, above the home indicator or keyboard.
import { useContext } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createStyleHook } from '../../theme/createStyleHook';
import { sizes, spacing } from '../../theme/tokens';
import { ButtonRow } from './ButtonRow';
import { InlineAlert } from './InlineAlert';
import { PaneContext, useIsWideDetailPane } from './PaneContext';

export const StickyFooter = ({ errorMessage, hasNarrowStart, children }) => {
  const styles = useStyles();
  const isInDetailPane = useContext(PaneContext) === 'detail';
  const isWide = useIsWideDetailPane();
  return (
    <View style={[styles.footer, { paddingBottom: useBottomInset() }]}>
      <View style={[styles.content, isInDetailPane && styles.paneContent]}>
        {Boolean(errorMessage) && <InlineAlert tone="error" message={errorMessage} />}
        <ButtonRow isRightAligned={isWide} hasNarrowStart={hasNarrowStart}>
          {children}
        </ButtonRow>
      </View>
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  footer: {
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  content: {
    alignSelf: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.maxFormWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  paneContent: { maxWidth: sizes.maxPageWidth, paddingHorizontal: spacing.xl },
}));
