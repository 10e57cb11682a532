// The frame of a list row, for ListItem and for rows whose content it cannot lay out.
import { createStyleHook } from '../../theme/createStyleHook';
import { sizes, spacing } from '../../theme/tokens';

export const useRowStyles = createStyleHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  selectedRow: { backgroundColor: colors.primaryContainer },
}));
