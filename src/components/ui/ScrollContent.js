// The padded, centered, scrolling body of a screen or pane. Its children are spaced evenly.
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { sizes, spacing } from '../../theme/tokens';
import { FieldScrollView } from './FieldScrollView';
import { PaneContext } from './PaneContext';

export const ScrollContent = ({ onRefresh, style, children }) => {
  const insets = useSafeAreaInsets();
  const isInDetailPane = useContext(PaneContext) === 'detail';
  return (
    <FieldScrollView
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.container, { paddingBottom: insets.bottom }]}
      contentStyle={[styles.content, isInDetailPane && styles.paneContent, style]}
    >
      {children}
    </FieldScrollView>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: sizes.maxFormWidth,
    padding: spacing.lg,
  },
  paneContent: { maxWidth: sizes.maxPageWidth, padding: spacing.xl },
});
