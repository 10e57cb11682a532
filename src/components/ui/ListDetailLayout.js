// A list screen that shows the selected item's detail beside it in a wide layout.
// Use it with useListSelection. `children` is the list, and `controls` its search and filters.
import { View } from 'react-native';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createStyleHook } from '../../theme/createStyleHook';
import { sizes, spacing } from '../../theme/tokens';
import { EmptyView } from './EmptyView';
import { PaneContext } from './PaneContext';
import { ScreenContainer } from './ScreenContainer';

/** `placeholder` ({ icon, title, message }) fills the detail pane while `detail` is null. */
export const ListDetailLayout = ({
  controls,
  detail,
  placeholder,
  onCloseDetail,
  children,
  ...screenProps
}) => {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  // After a rotation to a narrow layout the detail stays mounted, so its input is not lost.
  const isDetailOnly = !isWideLayout && Boolean(detail);
  const isListOnly = !isWideLayout && !detail;
  useBackInterceptor(isDetailOnly, onCloseDetail);

  return (
    <ScreenContainer headerAccessory={isListOnly && controls} {...screenProps}>
      <View style={styles.panes}>
        <View style={[isWideLayout ? styles.listPane : styles.pane, isDetailOnly && styles.hidden]}>
          {isWideLayout && controls && <View style={styles.controls}>{controls}</View>}
          <PaneContext value={isWideLayout ? 'list' : null}>{children}</PaneContext>
        </View>
        {!isListOnly && (
          <View style={styles.pane}>
            <PaneContext value={isWideLayout ? 'detail' : null}>
              {detail || <EmptyView {...placeholder} />}
            </PaneContext>
          </View>
        )}
      </View>
    </ScreenContainer>
  );
};

const useStyles = createStyleHook(colors => ({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  listPane: {
    width: sizes.listPaneWidth,
    borderRightWidth: 1,
    borderRightColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  hidden: { display: 'none' },
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.outlineVariant,
  },
}));
